import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '../../ui/useContentWidth';

export const TILE_GAP = 10;
const MIN_COLUMN_COUNT = 2;

/** Divides the content width into the fewest tiles of at most maxTileSize times the font scale. */
export function useTileColumns(maxTileSize: number): { columnCount: number; tileSize: number } {
  const rowWidth = useContentWidth() + TILE_GAP;
  const maxColumnWidth = maxTileSize * useWindowDimensions().fontScale + TILE_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(rowWidth / maxColumnWidth));
  return { columnCount, tileSize: rowWidth / columnCount - TILE_GAP };
}
