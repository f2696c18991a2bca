import * as v from 'valibot';

/** No vowels and no characters that look alike. Used for family codes and sign-in codes. */
export const CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';
export const CODE_LIFETIME_MS = 15 * 60_000;

/** Removes what a user may add when typing or pasting a code: lower case, spaces and hyphens. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function createCodeSchema(length: number): v.GenericSchema<string> {
  const message = `The code has ${length} letters and numbers.`;
  return v.pipe(
    v.string(),
    v.transform(normalizeCode),
    v.regex(new RegExp(`^[0-9A-Z]{${length}}$`), message),
  );
}
