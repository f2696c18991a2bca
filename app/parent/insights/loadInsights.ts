import type { Store } from '../../storage/store';
import { getMonth } from '../../time/calendarDate';
import type { DateRange } from '../../time/dateRange';
import { getPlateTable, JOURNAL_MONTHS } from '../journal/journalTables';
import { addLookback, computeInsights, type Insights } from './computeInsights';

/** Reads only the months of range and its lookback, and keeps none of them in memory. */
export async function loadInsights(store: Store, range: DateRange): Promise<Insights> {
  const { startDate, endDate } = addLookback(range);
  const months = store
    .getRecords(JOURNAL_MONTHS)
    .filter((month) => month.id >= getMonth(startDate) && month.id <= getMonth(endDate));
  const plateLists = await Promise.all(months.map(({ id }) => store.scanTable(getPlateTable(id))));
  return computeInsights(plateLists.flat(), range);
}
