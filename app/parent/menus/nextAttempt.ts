import type { Menu } from '@child-meal-menu/contracts/menu';
import { v4 as createUuid } from 'uuid';
import type { Reader } from '../../storage/definitions';
import { getPlate, getTombstoneTable } from '../journal/journalTables';
import { getQueuedEntries } from '../sync/parentOutbox';
import { SENT_MENUS } from './sentMenus';

/**
 * Returns menu as the next attempt at its meal. It keeps the latest picks, except for foods that
 * have run out in any attempt. The month of its mealDate must be loaded.
 */
export function createNextAttempt(reader: Reader, menu: Menu, now: number): Menu {
  const { mealId, mealDate } = menu;
  const plate = getPlate(reader, { id: mealId, mealDate });
  const tombstone = reader.getRecord(getTombstoneTable(mealDate), mealId);
  const attempts = [
    menu,
    ...(plate ? [plate.menu] : []),
    ...reader.getRecords(SENT_MENUS).map((sentMenu) => sentMenu.menu),
    ...getQueuedEntries(reader, 'sendMenu').map(({ operation }) => operation.menu),
  ].filter((attempt) => attempt.mealId === mealId);

  const knownAttempts = tombstone ? [...attempts, tombstone.attempt] : attempts;
  const attemptNumber = Math.max(...knownAttempts.map((attempt) => attempt.attemptNumber)) + 1;
  // sentAt orders the attempts, so it must increase even if this phone's clock is behind.
  const sentAt = Math.max(now, ...knownAttempts.map((attempt) => attempt.sentAt + 1));
  const unavailableFoodIds = [
    ...new Set(attempts.flatMap((attempt) => attempt.unavailableFoodIds)),
  ];
  const initialSelections = (plate?.choice.selections ?? menu.initialSelections).map(
    ({ sectionId, foodIds }) => ({
      sectionId,
      foodIds: foodIds.filter((foodId) => !unavailableFoodIds.includes(foodId)),
    }),
  );
  return {
    ...menu,
    id: createUuid(),
    attemptNumber,
    sentAt,
    unavailableFoodIds,
    initialSelections,
  };
}
