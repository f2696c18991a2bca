import { getOfferedFoods, type Menu } from '@child-meal-menu/contracts/menu';
import { isMenuExpired } from '../../time/menuExpiry';
import { loadJournalMonths } from '../journal/journalTables';
import { recordUnavailableFoods } from '../journal/recordUnavailableFoods';
import type { ParentClient } from '../parentClient';
import { createNextAttempt } from './nextAttempt';
import { queueSend } from './sendMenu';

export type ReopenResult = 'queued' | 'empty' | 'expired';

/** Sends menu again as a new attempt at the same meal, with the picks kept. */
export async function reopenMenu(
  { store, services }: ParentClient,
  menu: Menu,
): Promise<ReopenResult> {
  const now = services.clock.now();
  if (isMenuExpired(menu, now)) return 'expired';
  await loadJournalMonths(store, [menu.mealDate]);
  return store.write((transaction) => {
    const attempt = createNextAttempt(transaction, menu, now);
    recordUnavailableFoods(transaction, attempt);
    if (getOfferedFoods(attempt).length === 0) return 'empty';
    queueSend(transaction, attempt, now);
    return 'queued';
  });
}

/**
 * Reopens menu with foodIds deselected and pictured as "No more today". If no food is left, only
 * the Plate changes.
 */
export function markFoodUnavailable(
  client: ParentClient,
  menu: Menu,
  ...foodIds: string[]
): Promise<ReopenResult> {
  return reopenMenu(client, addUnavailableFoods(menu, foodIds));
}

export function addUnavailableFoods(menu: Menu, foodIds: string[]): Menu {
  return { ...menu, unavailableFoodIds: [...menu.unavailableFoodIds, ...foodIds] };
}
