import { MAX_MENU_TITLE_LENGTH, type MealSlot, type Menu } from '@child-meal-menu/contracts/menu';
import { formatWeekday } from '../../time/format';

const TITLE_NOUNS: Record<MealSlot, string> = {
  breakfast: 'breakfast',
  lunch: 'lunch',
  dinner: 'dinner',
  snack: 'snack',
  school: 'lunchbox',
  eatingOut: 'meal out',
  custom: 'menu',
};

/** Returns the meal that a parent most likely prepares at the device's local time. */
export function getDefaultSlot(now: number): MealSlot {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 10) return 'breakfast';
  if (hour >= 11 && hour < 14) return 'lunch';
  if (hour >= 16 && hour < 20) return 'dinner';
  return 'snack';
}

export function getDefaultTitle(slot: MealSlot, mealDate: string): string {
  return `${formatWeekday(mealDate)} ${TITLE_NOUNS[slot]}`;
}

export function hasDefaultTitle({ title, slot, mealDate }: Menu): boolean {
  return title === getDefaultTitle(slot, mealDate);
}

/** Appends the lowest number that makes title unique, within MAX_MENU_TITLE_LENGTH. */
export function getUniqueTitle(title: string, existingTitles: string[]): string {
  let candidate = title;
  for (let number = 2; existingTitles.includes(candidate); number += 1) {
    const suffix = ` ${number}`;
    const codePoints = Array.from(title).slice(0, MAX_MENU_TITLE_LENGTH - suffix.length);
    candidate = codePoints.join('').trimEnd() + suffix;
  }
  return candidate;
}
