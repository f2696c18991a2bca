import type { Menu } from '@child-meal-menu/contracts/menu';
import { v4 as createUuid } from 'uuid';
import type { Reader } from '../../storage/definitions';
import { addDays, getLocalDate, getUtcOffsetMinutes } from '../../time/calendarDate';
import { KITCHEN_ITEMS, type KitchenItem } from '../kitchen/kitchenItems';
import type { MenuContent, TemplateSection } from './menuTemplates';

export type MealDay = 'today' | 'tomorrow';

export function getMealDate(mealDay: MealDay, now: number): string {
  return addDays(getLocalDate(now), mealDay === 'tomorrow' ? 1 : 0);
}

/** Returns the kitchen item of each food in sections once, in menu order. */
export function getKitchenItems(reader: Reader, sections: TemplateSection[]): KitchenItem[] {
  const foodIds = new Set(sections.flatMap((section) => section.foodIds));
  return [...foodIds].flatMap((foodId) => reader.getRecord(KITCHEN_ITEMS, foodId) ?? []);
}

/** Returns the fields that make a menu the first attempt at a new meal. */
export function createMealFields(mealDay: MealDay, now: number): Omit<Menu, keyof MenuContent> {
  return {
    id: createUuid(),
    mealId: createUuid(),
    attemptNumber: 1,
    mealDate: getMealDate(mealDay, now),
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    sentAt: now,
    unavailableFoodIds: [],
    initialSelections: [],
  };
}

/**
 * Copies the kitchen's foods into a menu. Foods that are out of stock are left off, and a section
 * without foods is dropped. Returns null if no food is left.
 */
export function composeMenu(
  reader: Reader,
  content: MenuContent,
  mealDay: MealDay,
  now: number,
): Menu | null {
  const sections = content.sections
    .map((section) => ({
      id: section.id,
      name: section.name,
      pickLimit: section.pickLimit,
      foods: getKitchenItems(reader, [section])
        .filter((item) => !item.isOutOfStock)
        .map((item) => item.food),
    }))
    .filter((section) => section.foods.length > 0);
  if (sections.length === 0) return null;
  return { ...createMealFields(mealDay, now), title: content.title, slot: content.slot, sections };
}
