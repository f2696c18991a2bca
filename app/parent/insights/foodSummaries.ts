import type { Food } from '@child-meal-menu/contracts/food';
import {
  compareFoodCounts,
  countOffer,
  type Aggregator,
  type FoodCounts,
  type Meal,
} from './counts';

export interface FoodSummary extends FoodCounts {
  /** Plates on which the food was chosen and has a consumption status. */
  markedCount: number;
  /** Those of markedCount whose status is all or some. */
  eatenCount: number;
  /** null if the food was not chosen in the range. */
  lastChosenDate: string | null;
}

/** The result lists every offered food, most chosen first. */
export function createFoodSummaryAggregator(): Aggregator<FoodSummary[]> {
  const summariesById = new Map<string, FoodSummary>();

  function addMeal({ plate, offers }: Meal): void {
    for (const { food, isChosen } of offers) {
      let summary = summariesById.get(food.id);
      if (!summary) {
        summary = createSummary(food);
        summariesById.set(food.id, summary);
      }
      summary.food = food;
      countOffer(summary, isChosen);
      if (!isChosen) continue;

      summary.lastChosenDate = plate.menu.mealDate;
      const status = plate.consumptionStatuses[food.id];
      if (status) summary.markedCount += 1;
      if (status === 'all' || status === 'some') summary.eatenCount += 1;
    }
  }

  return { addMeal, getResult: () => [...summariesById.values()].sort(compareFoodCounts) };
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
