import type { TextStyle } from './textStyles';

/** The first letter is in a right-to-left block: Hebrew to Arabic, or their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /^[^A-Za-z]*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export interface TextRun {
  text: string;
  /** Whether the run is drawn as an image, because the embedded font lacks a glyph of it. */
  isRasterized: boolean;
}

export function isRightToLeft(text: string, style: TextStyle): boolean {
  return !style.isLeftToRight && RIGHT_TO_LEFT_PATTERN.test(text);
}

/**
 * Splits line into runs from left to right. One run spans every word with a missing glyph, so that
 * the shaper sees them together, joins their letters and orders them.
 */
export function splitRuns(
  line: string,
  style: TextStyle,
  hasGlyphs: (text: string) => boolean,
): TextRun[] {
  if (hasGlyphs(line)) return [{ text: line, isRasterized: false }];
  if (isRightToLeft(line, style)) return [{ text: line, isRasterized: true }];
  const tokens = line.split(/( )/);
  const coverage = tokens.map(hasGlyphs);
  const startIndex = coverage.indexOf(false);
  const endIndex = coverage.lastIndexOf(false) + 1;
  return [
    { text: tokens.slice(0, startIndex).join(''), isRasterized: false },
    { text: tokens.slice(startIndex, endIndex).join(''), isRasterized: true },
    { text: tokens.slice(endIndex).join(''), isRasterized: false },
  ].filter((run) => run.text !== '');
}
