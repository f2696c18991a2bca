import { mapRange, type Point } from '../kit/geometry';

/** Returns a grid of points centered on the origin, row by row. */
export function createGridPoints(
  columnCount: number,
  rowCount: number,
  spacingX: number,
  spacingY = spacingX,
): Point[] {
  return mapRange(columnCount * rowCount, (index): Point => [
    ((index % columnCount) - (columnCount - 1) / 2) * spacingX,
    (Math.floor(index / columnCount) - (rowCount - 1) / 2) * spacingY,
  ]);
}
