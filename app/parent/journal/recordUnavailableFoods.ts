import type { Menu } from '@child-meal-menu/contracts/menu';
import type { Transaction } from '../../storage/transaction';
import { getPlate, putPlates } from './journalTables';
import { isLaterAttempt } from './plate';

/**
 * Adds the foods that ran out in a later attempt to its meal's Plate, so that they do not count as
 * offered even if attempt is never answered. The Plate keeps its Choice. Its month must be loaded.
 */
export function recordUnavailableFoods(transaction: Transaction, attempt: Menu): void {
  const plate = getPlate(transaction, { id: attempt.mealId, mealDate: attempt.mealDate });
  if (!plate || !isLaterAttempt(attempt, plate.menu)) return;

  const knownIds = plate.menu.unavailableFoodIds;
  const addedIds = attempt.unavailableFoodIds.filter((foodId) => !knownIds.includes(foodId));
  if (addedIds.length === 0) return;
  const menu = { ...plate.menu, unavailableFoodIds: [...knownIds, ...addedIds] };
  putPlates(transaction, [{ ...plate, menu }]);
}
