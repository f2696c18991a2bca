import type { CatalogEntry } from '@child-meal-menu/contracts/catalogEntry';
import type { Food } from '@child-meal-menu/contracts/food';
import breakfast from '../foods/breakfast.json';
import dairy from '../foods/dairy.json';
import dips from '../foods/dips.json';
import drinks from '../foods/drinks.json';
import fruit from '../foods/fruit.json';
import mains from '../foods/mains.json';
import sides from '../foods/sides.json';
import snacks from '../foods/snacks.json';
import sweets from '../foods/sweets.json';
import vegetables from '../foods/vegetables.json';

const ENTRIES_BY_CATEGORY = {
  breakfast,
  mains,
  sides,
  fruit,
  vegetables,
  dairy,
  snacks,
  sweets,
  dips,
  drinks,
};

export type Category = keyof typeof ENTRIES_BY_CATEGORY;
export const CATEGORIES = Object.keys(ENTRIES_BY_CATEGORY) as Category[];

export interface LibraryEntry {
  food: Food;
  category: Category;
  synonyms: string[];
}

// A test validates the files against CatalogEntrySchema, which saves doing so at every launch.
export const LIBRARY: readonly LibraryEntry[] = CATEGORIES.flatMap((category) =>
  (ENTRIES_BY_CATEGORY[category] as CatalogEntry[]).map(
    ({ synonyms, ...fields }): LibraryEntry => ({
      food: { ...fields, servingNote: '', image: { type: 'library', libraryId: fields.id } },
      category,
      synonyms,
    }),
  ),
);

const ENTRIES_BY_ID = new Map(LIBRARY.map((entry) => [entry.food.id, entry]));

export function findLibraryEntry(foodId: string): LibraryEntry | undefined {
  return ENTRIES_BY_ID.get(foodId);
}

export function getLibraryFood(foodId: string): Food {
  const entry = findLibraryEntry(foodId);
  if (!entry) throw new Error(`foodId must be a library id, received ${foodId}`);
  return entry.food;
}
