import { drawSolid, type Drawing } from '../kit/drawing';
import { mapRange, transformPoint, type Point, type Transform } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { drawHighlight } from './highlight';

const DRUPELET_RADIUS = 23;
const ROW_SPACING = 31;

/** Draws a berry that hangs from the origin. `rowSizes` lists the drupelet count of each row, top first. */
export function drawBrambleBerry(
  material: Material,
  rowSizes: number[],
  transform: Transform,
): Drawing {
  const radius = DRUPELET_RADIUS * (transform.scale ?? 1);
  const rows = rowSizes.map((rowSize, rowIndex) =>
    mapRange(rowSize, (index): Point => {
      const angle = (index / (rowSize - 1) - 0.5) * 2;
      return [
        Math.sin(angle) * (rowSize - 1) * 17.5,
        rowIndex * ROW_SPACING + Math.cos(angle) * rowSize * 4,
      ];
    }).sort((first, second) => Math.abs(second[0]) - Math.abs(first[0])),
  );
  const centers = rows
    .reverse()
    .flat()
    .map((point) => transformPoint(point, transform));
  return centers.map(([x, y]) =>
    drawSolid(createEllipse(x, y, radius), material, {
      depth: 12,
      shadow: 0.75,
      marks: drawHighlight(x - radius * 0.3, y - radius * 0.1, radius * 0.3),
    }),
  );
}
