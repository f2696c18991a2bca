import type { Food } from '@child-meal-menu/contracts/food';
import { useWindowDimensions } from 'react-native';
import type { Size } from '../ui/useLayoutSize';
import { estimateLineCount, LINE_HEIGHT_RATIO } from './textFit';
import { useChildMetrics } from './useChildMetrics';

const MAX_PADDING = 12;
const MAX_NAME_HEIGHT_RATIO = 0.44;
const MAX_SHARED_LINE_COUNT = 2;
/** A line of this many em holds most names of two words. */
const PREFERRED_LINE_WIDTH_EM = 8.8;
const MIN_PREFERRED_FONT_SIZE = 13;

export interface TileLayout {
  tile: Size;
  padding: number;
  radius: number;
  picture: Size;
  name: Size & { maxFontSize: number };
}

/**
 * Returns a function that divides tile between a food's picture and its name. The pictures of foods
 * line up, except that a very long name takes its extra lines from its own picture only.
 */
export function useTileLayout(foods: Food[], tile: Size): (food: Food) => TileLayout {
  const { radius, fontSizes } = useChildMetrics();
  const { fontScale } = useWindowDimensions();
  const padding = Math.min(MAX_PADDING, Math.ceil(tile.width / 26));
  const width = tile.width - 2 * padding;
  const preferredFontSize = Math.max(MIN_PREFERRED_FONT_SIZE, width / PREFERRED_LINE_WIDTH_EM);
  const maxFontSize = Math.floor(Math.min(fontSizes.name, preferredFontSize) * fontScale);
  const countLines = (food: Food): number => estimateLineCount(food.name, maxFontSize, width);
  const sharedLineCounts = foods.map(countLines).filter((count) => count <= MAX_SHARED_LINE_COUNT);

  return (food) => {
    const lineCount = Math.max(countLines(food), ...sharedLineCounts);
    const height = Math.min(
      lineCount * maxFontSize * LINE_HEIGHT_RATIO,
      tile.height * MAX_NAME_HEIGHT_RATIO,
    );
    return {
      tile,
      padding,
      radius: Math.min(radius, tile.width / 6),
      picture: { width, height: tile.height - height - 3.25 * padding },
      name: { width, height, maxFontSize },
    };
  };
}
