import { findLibraryEntry } from '@child-meal-menu/catalog/library';
import type { Food } from '@child-meal-menu/contracts/food';
import {
  createIndexText,
  createSearchTerms,
  includesTerms,
  includesWholeWords,
} from './searchTerms';
import { getFoodTags, TAG_GROUPS, type Tag } from './tagGroups';

export interface FoodQuery {
  text: string;
  tags: readonly Tag[];
}

/** Both texts come from createIndexText. */
interface IndexEntry {
  nameText: string;
  nameAndSynonymText: string;
  tags: Tag[];
}

// Foods are immutable, so each is normalized once, for every screen and keystroke.
const indexEntryCache = new WeakMap<Food, IndexEntry>();

/**
 * Returns the foods that match every word of query.text, and one of query.tags in each filtered
 * group. Whole words of the name rank first, then parts of the name, then synonyms.
 */
export function searchFoods(foods: readonly Food[], query: FoodQuery): readonly Food[] {
  return rankByText(filterByTags(foods, query.tags), query.text);
}

/** Fills the cache ahead of the first search. */
export function indexFoods(foods: readonly Food[]): void {
  foods.forEach(getIndexEntry);
}

function filterByTags(foods: readonly Food[], tags: readonly Tag[]): readonly Food[] {
  let matches = foods;
  for (const group of TAG_GROUPS) {
    const groupTags = tags.filter((tag) => group.tags.includes(tag));
    if (groupTags.length === 0) continue;
    matches = matches.filter((food) => {
      const foodTags = getIndexEntry(food).tags;
      return groupTags.some((tag) => foodTags.includes(tag));
    });
  }
  return matches;
}

function rankByText(foods: readonly Food[], text: string): readonly Food[] {
  const terms = createSearchTerms(text);
  if (terms.length === 0) return foods;
  const wholeWordMatches: Food[] = [];
  const partialMatches: Food[] = [];
  const synonymMatches: Food[] = [];
  for (const food of foods) {
    const { nameText, nameAndSynonymText } = getIndexEntry(food);
    if (!includesTerms(nameAndSynonymText, terms)) continue;
    if (!includesTerms(nameText, terms)) synonymMatches.push(food);
    else if (includesWholeWords(nameText, terms)) wholeWordMatches.push(food);
    else partialMatches.push(food);
  }
  return wholeWordMatches.concat(partialMatches, synonymMatches);
}

export function getIndexEntry(food: Food): IndexEntry {
  let entry = indexEntryCache.get(food);
  if (!entry) {
    entry = createIndexEntry(food);
    indexEntryCache.set(food, entry);
  }
  return entry;
}

function createIndexEntry(food: Food): IndexEntry {
  const libraryEntry = findLibraryEntry(food.id);
  // The library name still finds a food that the parent has renamed.
  const synonyms = libraryEntry ? [libraryEntry.food.name, ...libraryEntry.synonyms] : [];
  const nameText = createIndexText(food.name);
  return {
    nameText,
    nameAndSynonymText: nameText + createIndexText(synonyms.join(' ')),
    tags: getFoodTags(food),
  };
}
