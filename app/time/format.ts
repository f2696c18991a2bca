import { getUtcOffsetMinutes } from './calendarDate';
import { MINUTE_MS } from './durations';

// Each formatter uses the device's locale. They all work in UTC, so that a calendar date or a
// recorded time reads the same after the phone has moved to another time zone.
function createFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
}

const TIME_FORMATTER = createFormatter({ hour: 'numeric', minute: '2-digit' });
const WEEKDAY_FORMATTER = createFormatter({ weekday: 'long' });
const DAY_FORMATTER = createFormatter({ weekday: 'long', month: 'long', day: 'numeric' });
const DATE_FORMATTER = createFormatter({ year: 'numeric', month: 'long', day: 'numeric' });
const SHORT_DATE_FORMATTER = createFormatter({ month: 'short', day: 'numeric' });
const MEDIUM_DATE_FORMATTER = createFormatter({ year: 'numeric', month: 'short', day: 'numeric' });

/** Returns the time of day at utcOffsetMinutes, such as "5:39 PM". */
export function formatTime(timestamp: number, utcOffsetMinutes: number): string {
  return TIME_FORMATTER.format(timestamp + utcOffsetMinutes * MINUTE_MS);
}

/** Returns the time of day in the device's time zone. */
export function formatLocalTime(timestamp: number): string {
  return formatTime(timestamp, getUtcOffsetMinutes(timestamp));
}

/** Formats a calendar date as "Tuesday". */
export function formatWeekday(date: string): string {
  return WEEKDAY_FORMATTER.format(Date.parse(date));
}

/** Formats a calendar date as "Tuesday, January 12". */
export function formatDay(date: string): string {
  return DAY_FORMATTER.format(Date.parse(date));
}

/** Formats a calendar date as "January 12, 2027". */
export function formatDate(date: string): string {
  return DATE_FORMATTER.format(Date.parse(date));
}

/** Formats a calendar date as "Jan 12, 2027". */
export function formatMediumDate(date: string): string {
  return MEDIUM_DATE_FORMATTER.format(Date.parse(date));
}

/** Formats a calendar date as "Jan 12". */
export function formatShortDate(date: string): string {
  return SHORT_DATE_FORMATTER.format(Date.parse(date));
}
