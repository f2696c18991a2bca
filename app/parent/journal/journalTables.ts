import { getPhotoIds } from '@child-meal-menu/contracts/food';
import type { Menu } from '@child-meal-menu/contracts/menu';
import type { Reader, Table } from '../../storage/definitions';
import type { Store } from '../../storage/store';
import type { Transaction } from '../../storage/transaction';
import { getMonth } from '../../time/calendarDate';
import type { Attempt, Plate, PlateKey } from './plate';

// Plates are stored in one table per month of mealDate, and a month is loaded when it is needed,
// so that launch time does not grow with the journal. A date argument is YYYY-MM or YYYY-MM-DD.

/** What is known of a month without loading it. id is its YYYY-MM. */
export interface JournalMonth {
  id: string;
  plateCount: number;
  photoIds: string[];
  /** Increments on every write to the month, so that a screen can observe it without loading it. */
  revision: number;
}

/** Marks a deleted Plate, so that a sync of the same attempt does not bring it back. */
interface Tombstone {
  id: string;
  attempt: Attempt;
}

type HomeEntry = PlateKey & Pick<Menu, 'utcOffsetMinutes'> & { isLate: boolean };

export const JOURNAL_MONTHS: Table<JournalMonth> = { id: 'journalMonths' };

/** The Plates that Home may show. Their months are always loaded. */
export const HOME_ENTRIES: Table<HomeEntry> = { id: 'homeEntries' };

export function getPlateTable(date: string): Table<Plate> {
  return { id: `plates-${getMonth(date)}` };
}

export function getTombstoneTable(date: string): Table<Tombstone> {
  return { id: `tombstones-${getMonth(date)}` };
}

export function loadJournalMonths(store: Store, dates: string[]): Promise<void> {
  return store.loadTables(dates.flatMap((date) => [getPlateTable(date), getTombstoneTable(date)]));
}

export function getPlate(reader: Reader, key: PlateKey): Plate | undefined {
  return reader.getRecord(getPlateTable(key.mealDate), key.id);
}

export function countPlates(reader: Reader): number {
  return reader.getRecords(JOURNAL_MONTHS).reduce((sum, month) => sum + month.plateCount, 0);
}

/** Adds or replaces plates. Their months must be loaded. */
export function putPlates(transaction: Transaction, plates: readonly Plate[]): void {
  for (const plate of plates) {
    transaction.setRecord(getPlateTable(plate.menu.mealDate), plate);
    transaction.deleteRecord(getTombstoneTable(plate.menu.mealDate), plate.id);
  }
  updateJournalMonths(transaction, plates);
}

/** Deletes plates for good. Their months must be loaded. */
export function removePlates(transaction: Transaction, plates: readonly Plate[]): void {
  for (const { id, menu } of plates) {
    const attempt = { id: menu.id, attemptNumber: menu.attemptNumber, sentAt: menu.sentAt };
    transaction.deleteRecord(getPlateTable(menu.mealDate), id);
    transaction.deleteRecord(HOME_ENTRIES, id);
    transaction.setRecord(getTombstoneTable(menu.mealDate), { id, attempt });
  }
  updateJournalMonths(transaction, plates);
}

function updateJournalMonths(transaction: Transaction, changedPlates: readonly Plate[]): void {
  for (const month of new Set(changedPlates.map((plate) => getMonth(plate.menu.mealDate)))) {
    const plates = transaction.getRecords(getPlateTable(month));
    const foods = plates.flatMap(({ menu }) => menu.sections.flatMap((section) => section.foods));
    if (plates.length === 0) {
      transaction.deleteRecord(JOURNAL_MONTHS, month);
    } else {
      transaction.setRecord(JOURNAL_MONTHS, {
        id: month,
        plateCount: plates.length,
        photoIds: getPhotoIds(foods),
        revision: (transaction.getRecord(JOURNAL_MONTHS, month)?.revision ?? 0) + 1,
      });
    }
  }
}
