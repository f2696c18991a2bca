import { addDays } from './calendarDate';
import { DAY_MS } from './durations';

/** Calendar dates. Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function getRangeEndingOn(endDate: string, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns weeks counted back from range.endDate, oldest first. Only the first can be short. */
export function splitIntoWeeks(range: DateRange): DateRange[] {
  const weekCount = Math.ceil(countDays(range) / 7);
  return Array.from({ length: weekCount }, (_, index) => {
    const week = getRangeEndingOn(addDays(range.endDate, -7 * (weekCount - 1 - index)), 7);
    return index === 0 ? { ...week, startDate: range.startDate } : week;
  });
}
