import type { DateRange } from '../../time/dateRange';
import { formatDate } from '../../time/format';

export function formatTitle(nickname: string): string {
  return `${nickname}’s food choices`;
}

/** Returns "December 14, 2026 to January 12, 2027". */
export function formatRange({ startDate, endDate }: DateRange): string {
  const end = formatDate(endDate);
  return startDate === endDate ? end : `${formatDate(startDate)} to ${end}`;
}
