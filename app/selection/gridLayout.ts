import type { Size } from '../ui/useLayoutSize';

const MAX_TILE_WIDTH_RATIO = 1.25;
/** Enough for a square picture above a name of two lines. */
const MAX_TILE_HEIGHT_RATIO = 1.36;
/** Below this size a name is unreadable, so the grid scrolls instead. Only a phone gets there. */
const MIN_TILE_SIZE = 88;

interface GridLayout {
  columnCount: number;
  tile: Size;
  isScrollable: boolean;
}

/** Returns the cell size for each possible column count, most columns first. */
export function listGridOptions(
  itemCount: number,
  area: Size,
  gap: number,
): (Size & { columnCount: number })[] {
  return Array.from({ length: itemCount }, (_, index) => {
    const rowCount = index + 1;
    const columnCount = Math.ceil(itemCount / rowCount);
    return {
      columnCount,
      width: divideLength(area.width, columnCount, gap),
      height: divideLength(area.height, rowCount, gap),
    };
  });
}

/** Returns the grid in which itemCount tiles are largest within area. */
export function getGridLayout(
  itemCount: number,
  area: Size,
  gap: number,
  maxTileWidth = Infinity,
): GridLayout {
  const options = listGridOptions(itemCount, area, gap).map((cell) => {
    const width = Math.min(cell.width, cell.height * MAX_TILE_WIDTH_RATIO, maxTileWidth);
    return createLayout(cell.columnCount, width, cell.height);
  });
  const [largest] = options
    .filter(({ tile }) => Math.min(tile.width, tile.height) >= MIN_TILE_SIZE)
    .sort(
      (left, right) =>
        scoreLayout(right) - scoreLayout(left) || right.columnCount - left.columnCount,
    );
  if (largest) {
    return largest;
  }
  const columnCount = Math.max(1, Math.floor((area.width + gap) / (MIN_TILE_SIZE + gap)));
  const tileWidth = divideLength(area.width, columnCount, gap);
  return {
    ...createLayout(Math.min(columnCount, itemCount), tileWidth, Infinity),
    isScrollable: true,
  };
}

function createLayout(columnCount: number, tileWidth: number, maxTileHeight: number): GridLayout {
  const width = Math.floor(tileWidth);
  const height = Math.min(maxTileHeight, Math.floor(width * MAX_TILE_HEIGHT_RATIO));
  return { columnCount, tile: { width, height }, isScrollable: false };
}

/** Height counts twice, because the name takes its space from the picture's height. */
function scoreLayout({ tile }: GridLayout): number {
  return tile.width * tile.height ** 2;
}

function divideLength(length: number, partCount: number, gap: number): number {
  return Math.floor((length - gap * (partCount - 1)) / partCount);
}
