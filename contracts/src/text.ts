import * as v from 'valibot';

// With the u flag, the surrogate range matches only surrogates that are not part of a pair.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns false for NUL and lone surrogates, which PostgreSQL cannot store. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

/** Trimmed text of 0 to maxLength code points. The messages are shown beside form fields. */
export function createOptionalTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(isStorableText, 'This has a character that can’t be saved. Type it again.'),
    v.check((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`),
  );
}

/** Trimmed text of 1 to maxLength code points. emptyMessage is the issue for blank text. */
export function createRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): v.GenericSchema<string> {
  return v.pipe(createOptionalTextSchema(maxLength), v.nonEmpty(emptyMessage));
}
