export type PaperSize = 'Letter' | 'A4';

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The language, an optional script, then the region. Hermes has no Intl.Locale. */
const REGION_PATTERN = /^[a-z]+(?:-[A-Z][a-z]{3})?-([A-Z]{2})\b/;

export function getPaperSize(locale: string): PaperSize {
  const region = REGION_PATTERN.exec(locale)?.[1] ?? '';
  return LETTER_REGIONS.includes(region) ? 'Letter' : 'A4';
}
