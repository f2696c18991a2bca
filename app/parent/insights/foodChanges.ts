import type { Food } from '@child-meal-menu/contracts/food';
import { compareFoodNames, type Meal } from './counts';

/** Both lists of changes look this many days before the range. */
export const LOOKBACK_DAY_COUNT = 90;
export const RECENT_OFFER_COUNT = 5;

export interface FoodChange {
  food: Food;
  /** The meal date of the first choice of a newly chosen food, or else of the last choice. */
  date: string;
}

/** Each list is ordered by name. */
export interface FoodChanges {
  /** Offered but never chosen in the days before the range, then chosen in it. */
  newlyChosen: FoodChange[];
  /** Chosen, but not in its last RECENT_OFFER_COUNT offers on plates with a chosen food. */
  notChosenLately: FoodChange[];
}

interface FoodHistory {
  food: Food;
  firstOfferedDate: string;
  firstChosenDate?: string;
  lastChosenDate?: string;
  offerCountSinceChosen: number;
}

/** meals are those of the range that begins on startDate and of its lookback, oldest first. */
export function findFoodChanges(meals: Meal[], startDate: string): FoodChanges {
  const changes: FoodChanges = { newlyChosen: [], notChosenLately: [] };
  for (const history of collectFoodHistories(meals)) {
    const { food, firstOfferedDate, firstChosenDate, lastChosenDate } = history;
    if (firstOfferedDate < startDate && firstChosenDate && firstChosenDate >= startDate) {
      changes.newlyChosen.push({ food, date: firstChosenDate });
    }
    if (lastChosenDate && history.offerCountSinceChosen >= RECENT_OFFER_COUNT) {
      changes.notChosenLately.push({ food, date: lastChosenDate });
    }
  }
  return changes;
}

function collectFoodHistories(meals: Meal[]): FoodHistory[] {
  const historiesById = new Map<string, FoodHistory>();
  for (const { plate, offers, isEmpty } of meals) {
    const { mealDate } = plate.menu;
    for (const { food, isChosen } of offers) {
      const history = historiesById.get(food.id) ?? {
        food,
        firstOfferedDate: mealDate,
        offerCountSinceChosen: 0,
      };
      historiesById.set(food.id, history);
      history.food = food;
      if (isChosen) {
        history.firstChosenDate ??= mealDate;
        history.lastChosenDate = mealDate;
        history.offerCountSinceChosen = 0;
      } else if (!isEmpty) {
        history.offerCountSinceChosen += 1;
      }
    }
  }
  return [...historiesById.values()].sort((history, other) =>
    compareFoodNames(history.food, other.food),
  );
}
