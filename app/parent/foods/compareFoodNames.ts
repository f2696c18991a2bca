import type { Food } from '@child-meal-menu/contracts/food';

const NAME_COLLATOR = new Intl.Collator();

export function compareFoodNames(food: Food, other: Food): number {
  return NAME_COLLATOR.compare(food.name, other.name);
}
