import { getChosenFoods } from '@child-meal-menu/contracts/menu';
import type { Transaction } from '../../storage/transaction';
import { isMenuExpired } from '../../time/menuExpiry';
import { getPlate, getTombstoneTable, HOME_ENTRIES, putPlates } from './journalTables';
import { isLaterAttempt, type Plate } from './plate';

/**
 * Writes the one Plate of a meal. The latest answered attempt wins, and the parent's note and
 * marks are kept. Recording the same answer again changes nothing. Its month must be loaded.
 */
export function recordChoice(
  transaction: Transaction,
  answer: Pick<Plate, 'menu' | 'choice' | 'origin'>,
  now: number,
): void {
  const { mealId: id, mealDate, utcOffsetMinutes } = answer.menu;
  const previous = getPlate(transaction, { id, mealDate });
  const knownAttempt =
    previous?.menu ?? transaction.getRecord(getTombstoneTable(mealDate), id)?.attempt;
  if (knownAttempt && !isLaterAttempt(answer.menu, knownAttempt)) return;

  const chosenIds = getChosenFoods(answer.menu, answer.choice.selections).map((food) => food.id);
  const plate: Plate = {
    id,
    ...answer,
    preparedFoodIds: chosenIds.filter((foodId) => previous?.preparedFoodIds.includes(foodId)),
    note: previous?.note ?? '',
    consumptionStatuses: previous?.consumptionStatuses ?? {},
  };
  putPlates(transaction, [plate]);
  transaction.setRecord(HOME_ENTRIES, {
    id,
    mealDate,
    utcOffsetMinutes,
    isLate: answer.origin === 'tabletLate',
  });
  removeExpiredHomeEntries(transaction, now);
}

/** A late Choice stays until the parent dismisses it, because the child was told that it was sent. */
function removeExpiredHomeEntries(transaction: Transaction, now: number): void {
  for (const entry of transaction.getRecords(HOME_ENTRIES)) {
    if (!entry.isLate && isMenuExpired(entry, now)) {
      transaction.deleteRecord(HOME_ENTRIES, entry.id);
    }
  }
}
