import { MEAL_SLOTS, type MealSlot } from '@child-meal-menu/contracts/menu';
import { addDays } from '../../time/calendarDate';
import { countDays, isDateInRange, type DateRange } from '../../time/dateRange';
import { getOffers, isEmptyPlate } from '../journal/offers';
import { comparePlates, type Plate } from '../journal/plate';
import type { Meal } from './counts';
import { findFoodChanges, LOOKBACK_DAY_COUNT, type FoodChanges } from './foodChanges';
import { summarizeFoods, type FoodSummary } from './foodSummaries';
import { computeTagRates, type TagRates } from './tagRates';

interface SlotSummary {
  slot: MealSlot;
  plateCount: number;
  emptyPlateCount: number;
}

export interface Insights extends FoodChanges {
  range: DateRange;
  dayCount: number;
  /** Days with at least one plate. */
  plateDayCount: number;
  plateCount: number;
  /** Plates with nothing chosen. */
  emptyPlateCount: number;
  /** Different foods chosen. */
  chosenFoodCount: number;
  rates: TagRates;
  foods: FoodSummary[];
  /** The slots that have a plate, in the order of MEAL_SLOTS. */
  slots: SlotSummary[];
  /** Oldest first. */
  notes: { mealDate: string; slot: MealSlot; text: string }[];
}

/** Returns the dates whose plates computeInsights needs for range. */
export function addLookback(range: DateRange): DateRange {
  return { startDate: addDays(range.startDate, -LOOKBACK_DAY_COUNT), endDate: range.endDate };
}

/**
 * Computes every figure of the Insights screen and the Snapshot. plates may be in any order, and
 * those outside addLookback(range) are ignored.
 */
export function computeInsights(plates: readonly Plate[], range: DateRange): Insights {
  const rangeWithLookback = addLookback(range);
  const mealsWithLookback = plates
    .filter((plate) => isDateInRange(plate.menu.mealDate, rangeWithLookback))
    .sort(comparePlates)
    .map(createMeal);
  const meals = mealsWithLookback.filter(({ plate }) => plate.menu.mealDate >= range.startDate);
  const foods = summarizeFoods(meals);
  return {
    range,
    dayCount: countDays(range),
    plateDayCount: new Set(meals.map(({ plate }) => plate.menu.mealDate)).size,
    plateCount: meals.length,
    emptyPlateCount: countEmptyPlates(meals),
    chosenFoodCount: foods.filter((summary) => summary.chosenCount > 0).length,
    rates: computeTagRates(meals, range),
    foods,
    slots: summarizeSlots(meals),
    ...findFoodChanges(mealsWithLookback, range.startDate),
    notes: meals
      .filter(({ plate }) => plate.note !== '')
      .map(({ plate: { menu, note } }) => ({
        mealDate: menu.mealDate,
        slot: menu.slot,
        text: note,
      })),
  };
}

function createMeal(plate: Plate): Meal {
  return { plate, offers: getOffers(plate), isEmpty: isEmptyPlate(plate) };
}

function summarizeSlots(meals: Meal[]): SlotSummary[] {
  return MEAL_SLOTS.map((slot) => {
    const slotMeals = meals.filter(({ plate }) => plate.menu.slot === slot);
    return { slot, plateCount: slotMeals.length, emptyPlateCount: countEmptyPlates(slotMeals) };
  }).filter((summary) => summary.plateCount > 0);
}

function countEmptyPlates(meals: Meal[]): number {
  return meals.filter((meal) => meal.isEmpty).length;
}
