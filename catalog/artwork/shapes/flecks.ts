import { drawPatch, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import { createBlob } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';

type FleckArea = { x?: number; y?: number; radiusX: number; radiusY: number };

/** Creates irregular spots of about `size` pixels in radius: browning, herbs or pores. */
export function createFlecks(random: Random, area: FleckArea, spacing: number, size: number): Path {
  const { x = 0, y = 0, radiusX, radiusY } = area;
  return scatterPoints(random, x, y, radiusX, radiusY, spacing)
    .map((point) => {
      const radius = size * random(0.6, 1.3);
      return createBlob(random, ...point, radius, radius * 0.7, {
        count: 6,
        jitter: 0.3,
        rotate: random(-40, 40),
      });
    })
    .join('');
}

/** Paints `flecks` as the raised bumps of a fried coating. */
export function drawFriedBumps(flecks: Path): Drawing {
  return [
    drawPatch(transformPath(flecks, { x: 1.5, y: 3 }), '#B85E14', 0.45, 1.2),
    drawPatch(flecks, '#FFDC84', 0.65, 0.8),
  ];
}
