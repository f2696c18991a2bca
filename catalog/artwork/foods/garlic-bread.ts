import { drawPatch, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createSpots } from '../shapes/browning';
import { drawSliceOfBread, type Bread } from '../shapes/slicedBread';

export function drawFood(random: Random): Drawing {
  const area = { radiusX: 104, radiusY: 60 };
  const bread: Bread = {
    outline: 'M-128 10C-128 -104 128 -104 128 10C128 88 -128 88 -128 10Z',
    crust: 'crust',
    crumb: 'dough',
    drawCrumbMarks: (transform) => [
      drawPatch(transformPath(createEllipse(0, 0, 98, 52), transform), '#FFD84E', 0.9, 8),
      drawPatch(
        createSpots(random, transform, { ...area, spacing: 38, size: 12 }),
        '#DC9430',
        0.5,
        3,
      ),
      drawPatch(createSpots(random, transform, { ...area, spacing: 34, size: 6 }), '#FFFBE6', 0.95),
      drawPatch(
        createSpots(random, transform, { ...area, spacing: 21, size: 4.8 }),
        '#3F8F2C',
        0.95,
      ),
    ],
  };
  const wall = { thickness: 32, offsetX: 4 };
  return drawPlate([
    drawSliceOfBread(bread, { x: 172, y: 186, rotate: -30 }, wall),
    drawSliceOfBread(bread, { x: 344, y: 194, rotate: 26 }, wall),
    drawSliceOfBread(bread, { x: 250, y: 292, rotate: -6, scale: 1.08 }, wall),
  ]);
}
