import type { Size } from '../ui/useLayoutSize';

/** A line of this many em holds most names of two words. */
const TWO_WORD_LINE_WIDTH_EM = 8.35;
/** A line of this many em holds a long word, such as Strawberries. */
const ONE_WORD_LINE_WIDTH_EM = 6.8;
/** A tile with this ratio of height to width has room for a second line. */
const MIN_TWO_LINE_HEIGHT_RATIO = 1.25;
const MIN_PREFERRED_FONT_SIZE = 13;
/** Large text stops where two lines take a third of the tile, because the child reads the picture. */
const MAX_SCALED_SIZE_RATIO = 0.133;

/** Returns the font size of the food names on tiles of one size. */
export function getNameFontSize(
  tile: Size,
  lineWidth: number,
  maxFontSize: number,
  fontScale: number,
): number {
  const hasSecondLine = tile.height >= tile.width * MIN_TWO_LINE_HEIGHT_RATIO;
  const lineWidthEm = hasSecondLine ? ONE_WORD_LINE_WIDTH_EM : TWO_WORD_LINE_WIDTH_EM;
  const fontSize = Math.min(
    maxFontSize,
    Math.max(MIN_PREFERRED_FONT_SIZE, lineWidth / lineWidthEm),
  );
  const maxScaledSize = Math.max(fontSize, tile.height * MAX_SCALED_SIZE_RATIO);
  return Math.floor(Math.min(fontSize * fontScale, maxScaledSize));
}
