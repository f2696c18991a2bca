import type { Food } from '@child-meal-menu/contracts/food';
import { useWindowDimensions } from 'react-native';
import type { Size } from '../ui/useLayoutSize';
import { estimateLineCount, LINE_HEIGHT_RATIO } from './textFit';
import { useChildMetrics } from './useChildMetrics';

const MAX_PADDING = 12;
const MAX_NAME_HEIGHT_RATIO = 0.4;
/** A line of a name holds at least this many em. */
const MIN_LINE_WIDTH_EM = 7;

export interface TileLayout {
  tile: Size;
  padding: number;
  radius: number;
  picture: Size;
  name: Size & { maxFontSize: number };
}

/** Divides tile between picture and name, alike for all foods, so that their pictures line up. */
export function useTileLayout(foods: Food[], tile: Size): TileLayout {
  const { radius, fontSizes } = useChildMetrics();
  const { fontScale } = useWindowDimensions();
  const padding = Math.min(MAX_PADDING, Math.ceil(tile.width / 24));
  const width = tile.width - 2 * padding;
  const maxFontSize = Math.round(Math.min(fontSizes.name, width / MIN_LINE_WIDTH_EM) * fontScale);
  const lineCount = Math.max(
    ...foods.map((food) => estimateLineCount(food.name, maxFontSize, width)),
  );
  const nameHeight = Math.min(
    lineCount * maxFontSize * LINE_HEIGHT_RATIO,
    tile.height * MAX_NAME_HEIGHT_RATIO,
  );
  return {
    tile,
    padding,
    radius: Math.min(radius, tile.width / 5),
    picture: { width, height: tile.height - nameHeight - 3 * padding },
    name: { width, height: nameHeight, maxFontSize },
  };
}
