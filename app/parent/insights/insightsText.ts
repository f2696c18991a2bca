import type { DateRange } from '../../time/dateRange';
import { formatMediumDate, formatShortDate } from '../../time/format';
import { formatCount } from '../formatCount';
import type { Counts } from './counts';
import type { Insights } from './insightsAggregator';

/** Returns "6 of 10 menus". */
export function formatMenuCounts({ chosenCount, offeredCount }: Counts): string {
  return `${chosenCount} of ${formatCount(offeredCount, 'menu')}`;
}

/** Returns "chosen on 6 of 10 menus, 60%", for a screen reader. */
export function describeRate(rate: Counts & { percent: number | null }): string {
  if (rate.offeredCount === 0) return 'not offered';
  return `chosen on ${formatMenuCounts(rate)}${rate.percent === null ? '' : `, ${rate.percent}%`}`;
}

/** Returns "34 plates on 19 of 30 days · 11 different foods chosen". */
export function formatCoverage({
  plateCount,
  plateDayCount,
  dayCount,
  chosenFoodCount,
}: Insights): string {
  const days = dayCount === 1 ? '1 day' : `${plateDayCount} of ${dayCount} days`;
  const foods = chosenFoodCount === 1 ? '1 food' : `${chosenFoodCount} different foods`;
  return `${formatCount(plateCount, 'plate')} on ${days} · ${foods} chosen`;
}

/** Returns "Jan 6 to Jan 12", or "Jan 6 to Jan 12, 2027". */
export function formatWeek({ startDate, endDate }: DateRange, hasYear: boolean): string {
  const end = hasYear ? formatMediumDate(endDate) : formatShortDate(endDate);
  return startDate === endDate ? end : `${formatShortDate(startDate)} to ${end}`;
}

/** In more than a year of weeks, a month and a day do not identify a date. */
export function needsYear(weeks: DateRange[]): boolean {
  return weeks.length > 52;
}
