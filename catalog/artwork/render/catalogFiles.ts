import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CatalogEntrySchema, type CatalogEntry } from '@child-meal-menu/contracts/catalogEntry';
import * as v from 'valibot';

export const CATALOG_DIRECTORY = path.join(import.meta.dirname, '..', '..');

/** Returns the sorted base names of the files in `directory` that end with `extension`. */
export function listBaseNames(directory: string, extension: string): string[] {
  return readdirSync(path.join(CATALOG_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.basename(fileName, extension))
    .sort();
}

export function readCatalogEntries(): CatalogEntry[] {
  return listBaseNames('foods', '.json').flatMap(readCategoryEntries);
}

export function readCategoryEntries(category: string): CatalogEntry[] {
  const json = readFileSync(path.join(CATALOG_DIRECTORY, 'foods', `${category}.json`), 'utf8');
  return v.parse(v.array(CatalogEntrySchema), JSON.parse(json));
}

export function getImagePath(foodId: string): string {
  return path.join(CATALOG_DIRECTORY, 'images', `${foodId}.webp`);
}
