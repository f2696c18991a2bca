import type { Food } from '@child-meal-menu/contracts/food';
import type { MealSlot } from '@child-meal-menu/contracts/menu';
import { getIndexEntry } from '../foods/foodSearch';
import { createIndexText, createSearchTerms, includesTerms } from '../foods/searchTerms';
import type { Plate } from '../journal/plate';

export interface PlateFilter {
  text: string;
  /** null for every slot. */
  slot: MealSlot | null;
}

export const NO_FILTER: PlateFilter = { text: '', slot: null };

/** A Plate matches if it has the slot, and each word of the text is in a food or in the note. */
export function createPlateMatcher({ text, slot }: PlateFilter): (plate: Plate) => boolean {
  const terms = createSearchTerms(text);
  // Every Plate holds its own copy of a food, so the normalized text is shared by id and name.
  const textsByFoodKey = new Map<string, string>();

  function getFoodText(food: Food): string {
    const foodKey = `${food.id} ${food.name}`;
    const foodText = textsByFoodKey.get(foodKey) ?? getIndexEntry(food).nameAndSynonymText;
    textsByFoodKey.set(foodKey, foodText);
    return foodText;
  }

  return ({ menu, note }) => {
    if (slot !== null && menu.slot !== slot) return false;
    if (terms.length === 0) return true;
    const foodTexts = menu.sections.flatMap((section) => section.foods.map(getFoodText));
    return includesTerms(foodTexts.join('') + (note && createIndexText(note)), terms);
  };
}
