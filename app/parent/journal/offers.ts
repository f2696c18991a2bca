import type { Food } from '@child-meal-menu/contracts/food';
import { getOfferedFoods } from '@child-meal-menu/contracts/menu';
import type { Plate } from './plate';

export interface Offer {
  food: Food;
  isChosen: boolean;
}

/** Returns each food that plate offered once, in menu order. A food that ran out is left out. */
export function getOffers({ menu, choice }: Plate): Offer[] {
  const chosenIds = choice.selections.flatMap((selection) => selection.foodIds);
  return getOfferedFoods(menu).map((food) => ({ food, isChosen: chosenIds.includes(food.id) }));
}
