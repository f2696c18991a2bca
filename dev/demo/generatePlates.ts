import { findLibraryEntry } from '@child-meal-menu/catalog/library';
import type { Food } from '@child-meal-menu/contracts/food';
import type { Section } from '@child-meal-menu/contracts/menu';
import type { ConsumptionStatus, Plate } from '../../app/parent/journal/plate';
import { addDays } from '../../app/time/calendarDate';
import { buildPlate } from './buildPlate';
import { getChoiceProbability } from './childPreferences';
import type { GeneratedPlatesSetup, PlateSetup } from './FamilySetup';
import { MEAL_PLANS, type MealPlan } from './mealPlans';
import { createRandom, sampleItems, type GetRandom } from './random';

const USUAL_PLATES_PER_DAY = 2;
const TEN_YEAR_DAY_COUNT = 3650;
const NOT_NOW_PROBABILITY = 0.03;
const NOTE_PROBABILITY = 0.1;
const MARK_PROBABILITY = 0.5;

type GeneratedSection = Omit<Section, 'id'>;

/**
 * Returns plates of foods that end the day before today, oldest first. The same arguments give the
 * same plates, apart from their ids.
 */
export function generatePlates(
  setup: GeneratedPlatesSetup,
  foods: readonly Food[],
  today: string,
): Plate[] {
  const { count, seed = 1 } = setup;
  const dayCount =
    setup.dayCount ?? Math.min(Math.ceil(count / USUAL_PLATES_PER_DAY), TEN_YEAR_DAY_COUNT);
  const meals = Array.from({ length: dayCount }, (_, index) => dayCount - index).flatMap(
    (daysAgo) => MEAL_PLANS.map((plan) => ({ daysAgo, plan })),
  );
  if (count > meals.length) {
    throw new Error(
      `count must be at most ${meals.length} for dayCount ${dayCount}, received ${count}`,
    );
  }
  const getRandom = createRandom(seed);
  return sampleItems(meals, count, getRandom).map(({ daysAgo, plan }) => {
    const mealDate = addDays(today, -daysAgo);
    const sections = generateSections(plan, foods, getRandom);
    const isNotNow = getRandom() < NOT_NOW_PROBABILITY;
    const chosenFoodIds = isNotNow
      ? []
      : sections.flatMap((section) => chooseFoodIds(section, daysAgo, getRandom));
    const markedFoodIds = getRandom() < MARK_PROBABILITY ? chosenFoodIds : [];
    return buildPlate(
      {
        ...generateMealTime(plan, mealDate, getRandom),
        sections: sections.map((section) => ({
          ...section,
          foodIds: section.foods.map(({ id }) => id),
        })),
        chosenFoodIds,
        note: getRandom() < NOTE_PROBABILITY ? sampleItems(plan.notes, 1, getRandom)[0] : '',
        consumptionStatuses: Object.fromEntries(
          markedFoodIds.map((id) => [id, generateStatus(getRandom)]),
        ),
      },
      foods,
    );
  });
}

/** On a weekend, the school meal becomes lunch. */
function generateMealTime(
  plan: MealPlan,
  mealDate: string,
  getRandom: GetRandom,
): Pick<PlateSetup, 'mealDate' | 'slot' | 'time'> {
  const minute = 10 + Math.floor(getRandom() * 45);
  const isWeekend = [0, 6].includes(new Date(mealDate).getUTCDay());
  return plan.slot === 'school' && isWeekend
    ? { mealDate, slot: 'lunch', time: `12:${minute}` }
    : { mealDate, slot: plan.slot, time: `${plan.hour}:${minute}` };
}

/** A custom food counts as a main. If no food suits plan, the menu offers any three. */
function generateSections(
  plan: MealPlan,
  foods: readonly Food[],
  getRandom: GetRandom,
): GeneratedSection[] {
  const sections = plan.sections
    .map(({ name, pickLimit, foodCount, categories }) => {
      const candidates = foods.filter(({ id }) =>
        categories.includes(findLibraryEntry(id)?.category ?? 'mains'),
      );
      return { name, pickLimit, foods: sampleItems(candidates, foodCount, getRandom) };
    })
    .filter((section) => section.foods.length > 0);
  return sections.length > 0
    ? sections
    : [{ name: 'Main', pickLimit: 1, foods: sampleItems(foods, 3, getRandom) }];
}

function chooseFoodIds(section: GeneratedSection, daysAgo: number, getRandom: GetRandom): string[] {
  const candidates = section.foods.filter(
    (food) => getRandom() < getChoiceProbability(food, daysAgo),
  );
  return sampleItems(candidates, section.pickLimit, getRandom).map((food) => food.id);
}

function generateStatus(getRandom: GetRandom): ConsumptionStatus {
  const value = getRandom();
  if (value < 0.65) return 'all';
  return value < 0.9 ? 'some' : 'none';
}
