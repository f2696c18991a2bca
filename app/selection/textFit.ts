import type { Size } from '../ui/useLayoutSize';

export const LINE_HEIGHT_RATIO = 1.25;
const MIN_FONT_SIZE = 10;

/** Slightly above the mean advances of Nunito ExtraBold, in em. wide covers CJK and emoji. */
const CHARACTER_WIDTHS = { narrow: 0.36, regular: 0.59, upperCase: 0.72, wide: 1.05 };
const SPACE_WIDTH = 0.29;

/** Estimates how many lines text takes when it wraps at width. */
export function estimateLineCount(text: string, fontSize: number, width: number): number {
  const lineWidth = width / fontSize;
  let lineCount = 0;
  let remainingWidth = 0;
  for (const wordWidth of estimateWordWidths(text)) {
    if (wordWidth > remainingWidth) {
      const addedLineCount = Math.ceil(wordWidth / lineWidth);
      lineCount += addedLineCount;
      remainingWidth = addedLineCount * lineWidth;
    }
    remainingWidth -= wordWidth + SPACE_WIDTH;
  }
  return lineCount;
}

/** Returns the largest font size, up to maxFontSize, at which text fits box with no broken word. */
export function getFittedFontSize(text: string, box: Size, maxFontSize: number): number {
  const unbrokenFontSize = box.width / Math.max(...estimateWordWidths(text));
  for (
    let size = Math.floor(Math.min(maxFontSize, unbrokenFontSize));
    size > MIN_FONT_SIZE;
    size -= 1
  ) {
    if (estimateLineCount(text, size, box.width) * size * LINE_HEIGHT_RATIO <= box.height) {
      return size;
    }
  }
  return MIN_FONT_SIZE;
}

/** A line can break after any CJK character, so each counts as a word. */
function estimateWordWidths(text: string): number[] {
  const words = text.match(/[\u2e80-\ud7ff]|[^\s\u2e80-\ud7ff]+/g) ?? [];
  return words.map((word) =>
    Array.from(word).reduce((sum, character) => sum + estimateCharacterWidth(character), 0),
  );
}

function estimateCharacterWidth(character: string): number {
  if ('mwMW'.includes(character) || character >= '\u2e80') {
    return CHARACTER_WIDTHS.wide;
  }
  if ('fijlrtI.,’'.includes(character)) {
    return CHARACTER_WIDTHS.narrow;
  }
  return character === character.toLowerCase()
    ? CHARACTER_WIDTHS.regular
    : CHARACTER_WIDTHS.upperCase;
}
