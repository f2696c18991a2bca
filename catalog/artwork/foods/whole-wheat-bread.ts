import { drawPatch, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { BREAD_OUTLINE } from '../shapes/breadSlice';
import { createSpots } from '../shapes/browning';
import type { Bread } from '../shapes/slicedBread';
import { drawSlicedLoaf } from '../shapes/slicedLoaf';

export function drawFood(random: Random): Drawing {
  const bread: Bread = {
    outline: BREAD_OUTLINE,
    crust: ['#C88A4A', '#9E602C', '#663616'],
    crumb: ['#EBCB98', '#D6AA6C', '#A4723A'],
    drawCrumbMarks: (transform) => [
      drawPatch(
        createSpots(random, transform, { radiusX: 164, spacing: 24, size: 5 }),
        '#92592A',
        0.55,
      ),
      drawPatch(
        createSpots(random, transform, { radiusX: 160, spacing: 40, size: 6 }),
        '#FAEBC8',
        0.8,
      ),
    ],
  };
  const oatFlakes = createSpots(
    random,
    { x: 320, y: 104, rotate: -10 },
    { radiusX: 150, radiusY: 54, spacing: 21, size: 6.5 },
  );
  return drawSlicedLoaf(bread, drawPatch(oatFlakes, '#FAEBC8', 0.95));
}
