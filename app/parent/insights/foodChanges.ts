import type { Food } from '@child-meal-menu/contracts/food';
import { compareFoodNames } from '../foods/compareFoodNames';
import { type Aggregator, type Meal } from './counts';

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

/** Takes the meals of the range that begins on startDate, and of its lookback. */
export function createFoodChangeAggregator(startDate: string): Aggregator<FoodChanges> {
  const historiesById = new Map<string, FoodHistory>();

  function addMeal({ plate, offers, isEmpty }: Meal): void {
    const { mealDate } = plate.menu;
    for (const { food, isChosen } of offers) {
      let history = historiesById.get(food.id);
      if (!history) {
        history = { food, firstOfferedDate: mealDate, offerCountSinceChosen: 0 };
        historiesById.set(food.id, history);
      }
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

  return { addMeal, getResult: () => findFoodChanges([...historiesById.values()], startDate) };
}

function findFoodChanges(histories: FoodHistory[], startDate: string): FoodChanges {
  const changes: FoodChanges = { newlyChosen: [], notChosenLately: [] };
  histories.sort((history, other) => compareFoodNames(history.food, other.food));
  for (const history of histories) {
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
