import type { Food } from '@child-meal-menu/contracts/food';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Size } from '../ui/useLayoutSize';
import { getNameFontSize } from './nameFontSize';
import { estimateLineCount, LINE_HEIGHT_RATIO } from './textFit';
import { MAX_CHILD_FONT_SCALE, useChildMetrics } from './useChildMetrics';

const MAX_PADDING = 12;
const MAX_NAME_HEIGHT_RATIO = 0.44;
const MAX_SHARED_LINE_COUNT = 2;

export interface TileLayout {
  food: Food;
  tile: Size;
  padding: number;
  radius: number;
  picture: Size;
  name: Size & { maxFontSize: number };
}

interface TileStyle {
  radius: number;
  fontSize: number;
  fontScale: number;
}

/** Returns one layout for each of foods. They are memoized, so that a tap renders only its tile. */
export function useTileLayouts(foods: Food[], { width, height }: Size): TileLayout[] {
  const { radius, fontSizes } = useChildMetrics();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CHILD_FONT_SCALE);
  return useMemo(
    () => getTileLayouts(foods, { width, height }, { radius, fontSize: fontSizes.name, fontScale }),
    [foods, width, height, radius, fontSizes.name, fontScale],
  );
}

/** The pictures line up, except that a very long name takes its extra lines from its own picture. */
function getTileLayouts(foods: Food[], tile: Size, style: TileStyle): TileLayout[] {
  const padding = Math.min(MAX_PADDING, Math.ceil(tile.width / 26));
  const width = tile.width - 2 * padding;
  const maxFontSize = getNameFontSize(tile, width, style.fontSize, style.fontScale);
  const countLines = (food: Food): number => estimateLineCount(food.name, maxFontSize, width);
  const sharedLineCounts = foods.map(countLines).filter((count) => count <= MAX_SHARED_LINE_COUNT);

  return foods.map((food) => {
    const lineCount = Math.max(countLines(food), ...sharedLineCounts);
    const height = Math.min(
      lineCount * maxFontSize * LINE_HEIGHT_RATIO,
      tile.height * MAX_NAME_HEIGHT_RATIO,
    );
    return {
      food,
      tile,
      padding,
      radius: Math.min(style.radius, tile.width / 6),
      picture: { width, height: tile.height - height - 3.25 * padding },
      name: { width, height, maxFontSize },
    };
  });
}
