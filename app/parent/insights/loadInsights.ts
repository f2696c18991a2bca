import type { Store } from '../../storage/store';
import { getMonth } from '../../time/calendarDate';
import type { DateRange } from '../../time/dateRange';
import { getPlateTable, JOURNAL_MONTHS } from '../journal/journalTables';
import { addLookback, createInsightsAggregator, type Insights } from './insightsAggregator';

/** Reads the months of range and its lookback one at a time, so that taps are handled in between. */
export async function loadInsights(store: Store, range: DateRange): Promise<Insights> {
  const { startDate, endDate } = addLookback(range);
  const months = store
    .getRecords(JOURNAL_MONTHS)
    .map((month) => month.id)
    .filter((month) => month >= getMonth(startDate) && month <= getMonth(endDate))
    .sort();
  const aggregator = createInsightsAggregator(range);
  for (const month of months) aggregator.addPlates(await store.scanTable(getPlateTable(month)));
  return aggregator.getResult();
}
