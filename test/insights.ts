import { createInsightsAggregator, type Insights } from '../app/parent/insights/insightsAggregator';
import type { Plate } from '../app/parent/journal/plate';
import type { DateRange } from '../app/time/dateRange';

export function computeInsights(plates: readonly Plate[], range: DateRange): Insights {
  const aggregator = createInsightsAggregator(range);
  aggregator.addPlates(plates);
  return aggregator.getResult();
}
