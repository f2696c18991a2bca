import { CatalogEntrySchema } from '@child-meal-menu/contracts/catalogEntry';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import * as v from 'valibot';
import { CATEGORIES, LIBRARY } from './library';

const FOOD_DIRECTORY = join(__dirname, '../foods');
const IMAGE_DIRECTORY = join(__dirname, '../images');
const FOOD_IDS = LIBRARY.map(({ food }) => food.id).sort();
const IMAGE_PATHS = readdirSync(IMAGE_DIRECTORY).map((name) => join(IMAGE_DIRECTORY, name));

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test.each(readdirSync(FOOD_DIRECTORY))('%s matches the schema', (fileName) => {
  const entries = JSON.parse(readFileSync(join(FOOD_DIRECTORY, fileName), 'utf8'));

  expect(v.parse(v.array(CatalogEntrySchema), entries)).toEqual(entries);
});

test('every category file is in the library', () => {
  expect(CATEGORIES.map((category) => `${category}.json`).sort()).toEqual(
    readdirSync(FOOD_DIRECTORY),
  );
});

test('the library has at least 320 foods', () => {
  expect(LIBRARY.length).toBeGreaterThanOrEqual(320);
});

test.each(['id', 'name'])('no two foods have the same %s', (field) => {
  expect(findDuplicates(LIBRARY.map(({ food }) => food[field]))).toEqual([]);
});

test('the pictures are exactly those of the foods', () => {
  expect(
    readdirSync(IMAGE_DIRECTORY)
      .map((name) => name.replace('.webp', ''))
      .sort(),
  ).toEqual(FOOD_IDS);
});

test('the app bundles every picture', () => {
  const source = CATEGORIES.map((category) =>
    readFileSync(join(__dirname, 'categoryImages', `${category}.ts`), 'utf8'),
  ).join('');

  const importedIds = [...source.matchAll(/images\/(.+)\.webp/g)].map(([, id]) => id);
  expect(importedIds.sort()).toEqual(FOOD_IDS);
});

test('every picture is a 512 px square WebP', async () => {
  const metadata = await Promise.all(IMAGE_PATHS.map((path) => sharp(path).metadata()));

  const formats = new Set(
    metadata.map(({ format, width, height }) => `${format} ${width}x${height}`),
  );
  expect([...formats]).toEqual(['webp 512x512']);
});

test('the pictures take at most 12 MB', () => {
  const byteCount = IMAGE_PATHS.reduce((sum, path) => sum + statSync(path).size, 0);

  expect(byteCount).toBeLessThanOrEqual(12_000_000);
});
