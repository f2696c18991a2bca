import { DAY_MS, MINUTE_MS } from './durations';

// A calendar date is a YYYY-MM-DD string. Date.parse reads it as midnight UTC, where every day
// has 24 hours, so the arithmetic here is independent of the device's time zone.

/** Returns the device's offset at timestamp, positive east of UTC. */
export function getUtcOffsetMinutes(timestamp: number): number {
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/** Returns the date at timestamp in the device's time zone. */
export function getLocalDate(timestamp: number): string {
  return getUtcDate(timestamp + getUtcOffsetMinutes(timestamp) * MINUTE_MS);
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the YYYY-MM of date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

function getUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}
