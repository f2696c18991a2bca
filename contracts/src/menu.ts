import * as v from 'valibot';
import { FoodIdSchema, FoodSchema, type Food } from './food';
import {
  CalendarDateSchema,
  createIntegerSchema,
  hasUniqueIds,
  TimestampSchema,
  UuidSchema,
} from './primitives';
import { createRequiredTextSchema } from './text';

export const MAX_MENU_TITLE_LENGTH = 40;
export const MAX_SECTION_NAME_LENGTH = 20;
export const MAX_SECTION_COUNT = 6;
export const MAX_SECTION_FOOD_COUNT = 12;
export const MAX_PICK_LIMIT = 5;
const MAX_ATTEMPT_NUMBER = 10_000;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const MEAL_SLOTS = [
  'breakfast',
  'lunch',
  'dinner',
  'snack',
  'school',
  'eatingOut',
  'custom',
] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const SectionSchema = v.object({
  id: UuidSchema,
  name: createRequiredTextSchema(MAX_SECTION_NAME_LENGTH, 'Type a name for this section.'),
  pickLimit: createIntegerSchema(1, MAX_PICK_LIMIT),
  foods: v.pipe(
    v.array(FoodSchema),
    v.minLength(1),
    v.maxLength(MAX_SECTION_FOOD_COUNT),
    v.check((foods) => hasUniqueIds(foods), 'Invalid foods: expected unique ids'),
  ),
});
export type Section = v.InferOutput<typeof SectionSchema>;

/** The picks of one menu. A section without picks may be omitted. */
export const SelectionsSchema = v.pipe(
  v.array(
    v.object({
      sectionId: UuidSchema,
      foodIds: v.pipe(v.array(FoodIdSchema), v.maxLength(MAX_PICK_LIMIT)),
    }),
  ),
  v.maxLength(MAX_SECTION_COUNT),
);
export type Selections = v.InferOutput<typeof SelectionsSchema>;

/** One attempt at one meal. It is fixed at Send and never changes. */
export const MenuSchema = v.object({
  id: UuidSchema,
  /** Shared by every attempt at the meal, and the id of its Plate. */
  mealId: UuidSchema,
  attemptNumber: createIntegerSchema(1, MAX_ATTEMPT_NUMBER),
  title: createRequiredTextSchema(MAX_MENU_TITLE_LENGTH, 'Type a name for this menu.'),
  slot: v.picklist(MEAL_SLOTS),
  mealDate: CalendarDateSchema,
  /** The phone's offset at Send, positive east of UTC. */
  utcOffsetMinutes: createIntegerSchema(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
  sentAt: TimestampSchema,
  sections: v.pipe(
    v.array(SectionSchema),
    v.minLength(1),
    v.maxLength(MAX_SECTION_COUNT),
    v.check((sections) => hasUniqueIds(sections), 'Invalid sections: expected unique ids'),
  ),
  /** Foods that ran out. They keep their tiles, cannot be chosen and do not count as offered. */
  unavailableFoodIds: v.pipe(
    v.array(FoodIdSchema),
    v.maxLength(MAX_SECTION_COUNT * MAX_SECTION_FOOD_COUNT),
  ),
  /** The picks kept from the previous attempt. */
  initialSelections: SelectionsSchema,
});
export type Menu = v.InferOutput<typeof MenuSchema>;

/** Returns each food of menu once, in menu order, including foods that ran out. */
export function getMenuFoods(menu: Pick<Menu, 'sections'>): Food[] {
  return removeDuplicateFoods(menu.sections.flatMap((section) => section.foods));
}

/** Returns each food that can be chosen from menu once, in menu order. */
export function getOfferedFoods(menu: Menu): Food[] {
  return getMenuFoods(menu).filter((food) => !menu.unavailableFoodIds.includes(food.id));
}

export function getSelectedFoodIds(selections: Selections, sectionId: string): string[] {
  return selections.find((selection) => selection.sectionId === sectionId)?.foodIds ?? [];
}

/** Returns each selected food once, in menu order. */
export function getChosenFoods(menu: Menu, selections: Selections): Food[] {
  const chosenFoods = menu.sections.flatMap((section) => {
    const selectedIds = getSelectedFoodIds(selections, section.id);
    return section.foods.filter((food) => selectedIds.includes(food.id));
  });
  return removeDuplicateFoods(chosenFoods);
}

function removeDuplicateFoods(foods: Food[]): Food[] {
  return [...new Map(foods.map((food) => [food.id, food])).values()];
}
