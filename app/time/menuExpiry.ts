import type { Menu } from '@child-meal-menu/contracts/menu';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

const EXPIRY_AFTER_MIDNIGHT_MS = 3 * HOUR_MS;

/** A meal date has passed at 3 AM on the next day, in the time zone where its menu was sent. */
export function isMenuExpired(
  menu: Pick<Menu, 'mealDate' | 'utcOffsetMinutes'>,
  now: number,
): boolean {
  const mealDateStart = Date.parse(menu.mealDate) - menu.utcOffsetMinutes * MINUTE_MS;
  return now >= mealDateStart + DAY_MS + EXPIRY_AFTER_MIDNIGHT_MS;
}
