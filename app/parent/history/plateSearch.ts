import type { Store } from '../../storage/store';
import { getPlateTable, JOURNAL_MONTHS, type JournalMonth } from '../journal/journalTables';
import { comparePlates, type Plate } from '../journal/plate';
import { createPlateMatcher, type PlateFilter } from './plateFilter';

export interface PlateMatches {
  filter: PlateFilter;
  /** Newest first. */
  plates: Plate[];
  hasUnreadMonths: boolean;
}

type SearchPlates = (minPlateCount: number, signal?: AbortSignal) => Promise<PlateMatches>;

/**
 * Returns a search that reads months, newest first, until minPlateCount plates match filter or
 * signal aborts. A further call reads only the months that are new to it or have changed.
 */
export function createPlateSearch(store: Store, filter: PlateFilter): SearchPlates {
  const isMatch = createPlateMatcher(filter);
  // A write to a month replaces its JournalMonth record, which invalidates the entry.
  const matchesByMonth = new WeakMap<JournalMonth, Plate[]>();

  async function searchMonth(month: JournalMonth): Promise<Plate[]> {
    const plates = await store.scanTable(getPlateTable(month.id));
    return plates.filter(isMatch).sort(comparePlates).reverse();
  }

  return async (minPlateCount, signal) => {
    const months = [...store.getRecords(JOURNAL_MONTHS)].sort((month, other) =>
      month.id < other.id ? 1 : -1,
    );
    const plates: Plate[] = [];
    for (const month of months) {
      if (plates.length >= minPlateCount || signal?.aborted) {
        return { filter, plates, hasUnreadMonths: true };
      }
      const matches = matchesByMonth.get(month) ?? (await searchMonth(month));
      matchesByMonth.set(month, matches);
      plates.push(...matches);
    }
    return { filter, plates, hasUnreadMonths: false };
  };
}
