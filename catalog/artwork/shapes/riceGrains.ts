import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createRectangle } from '../kit/paths';
import type { Random } from '../kit/random';

export function drawRiceGrains(
  random: Random,
  points: Point[],
  material: Material = 'white',
  length = 28,
): Drawing {
  const grain = createRectangle(length, length * 0.47, length * 0.38);
  return points.map(([x, y]) =>
    drawSolid(transformPath(grain, { x, y, rotate: random(-70, 70) }), material, {
      depth: 4,
      shadow: 0.4,
      edge: 0.45,
    }),
  );
}
