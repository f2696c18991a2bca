import type { Food } from '@child-meal-menu/contracts/food';
import { compareFoodCounts, countOffer, type FoodCounts, type Meal } from './counts';

export interface FoodSummary extends FoodCounts {
  /** Plates on which the food was chosen and has a consumption status. */
  markedCount: number;
  /** Those of markedCount whose status is all or some. */
  eatenCount: number;
  /** null if the food was not chosen in the range. */
  lastChosenDate: string | null;
}

/** Returns every offered food, most chosen first. meals must be oldest first. */
export function summarizeFoods(meals: Meal[]): FoodSummary[] {
  const summariesById = new Map<string, FoodSummary>();
  for (const { plate, offers } of meals) {
    for (const { food, isChosen } of offers) {
      const summary = summariesById.get(food.id) ?? createSummary(food);
      summariesById.set(food.id, summary);
      summary.food = food;
      countOffer(summary, isChosen);
      if (!isChosen) continue;

      summary.lastChosenDate = plate.menu.mealDate;
      const status = plate.consumptionStatuses[food.id];
      if (status) summary.markedCount += 1;
      if (status === 'all' || status === 'some') summary.eatenCount += 1;
    }
  }
  return [...summariesById.values()].sort(compareFoodCounts);
}

function createSummary(food: Food): FoodSummary {
  return {
    food,
    offeredCount: 0,
    chosenCount: 0,
    markedCount: 0,
    eatenCount: 0,
    lastChosenDate: null,
  };
}
