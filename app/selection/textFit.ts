import { estimateTextWidth } from '../ui/textWidth';
import type { Size } from '../ui/useLayoutSize';

export const LINE_HEIGHT_RATIO = 1.25;
const MIN_FONT_SIZE = 10;
const SPACE_WIDTH = estimateTextWidth(' ');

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
  return words.map(estimateTextWidth);
}
