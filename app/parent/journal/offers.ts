import type { Food } from '@child-meal-menu/contracts/food';
import { getSelectedFoodIds } from '@child-meal-menu/contracts/menu';
import type { Plate } from './plate';

export interface Offer {
  food: Food;
  isChosen: boolean;
}

/** Returns each food that plate offered once, in menu order. A food that ran out is left out. */
export function getOffers({ menu, choice }: Plate): Offer[] {
  // One pass, because Insights calls this for every Plate of a range.
  const offersById = new Map<string, Offer>();
  for (const section of menu.sections) {
    const chosenIds = getSelectedFoodIds(choice.selections, section.id);
    for (const food of section.foods) {
      const isChosen = chosenIds.includes(food.id);
      if (isChosen || !offersById.has(food.id)) offersById.set(food.id, { food, isChosen });
    }
  }
  for (const foodId of menu.unavailableFoodIds) offersById.delete(foodId);
  return [...offersById.values()];
}

/** Returns the chosen foods of plate that have not run out. */
export function getAvailableChosenFoods(plate: Plate): Food[] {
  return getOffers(plate)
    .filter((offer) => offer.isChosen)
    .map((offer) => offer.food);
}

/** true for "Not now" only. A Plate whose chosen foods all ran out is not empty. */
export function isEmptyPlate({ choice }: Plate): boolean {
  return choice.selections.every((selection) => selection.foodIds.length === 0);
}
