import * as v from 'valibot';

/** Lower-cased, because PostgreSQL returns a uuid column in lower case. */
export const UuidSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);

/** Milliseconds since the Unix epoch. */
export const TimestampSchema = createIntegerSchema(0, MAX_TIMESTAMP_MS);

/** A non-negative integer that fits PostgreSQL's integer type. */
export const CounterSchema = createIntegerSchema(0, 2 ** 31 - 1);

/** A calendar date with no time zone, as YYYY-MM-DD. */
export const CalendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isExistingDate, 'Invalid date: expected an existing day from 1970-01-01'),
);

export function createIntegerSchema(minValue: number, maxValue: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minValue), v.maxValue(maxValue));
}

export function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export function hasUniqueIds<Item extends { id: string }>(items: Item[]): boolean {
  return hasUniqueValues(items.map((item) => item.id));
}

function isExistingDate(date: string): boolean {
  const timestamp = Date.parse(date);
  return timestamp >= 0 && new Date(timestamp).toISOString().startsWith(date);
}
