import { drawPatch, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { createSpots } from '../shapes/browning';
import type { Bread } from '../shapes/slicedBread';
import { drawSlicedLoaf } from '../shapes/slicedLoaf';

export function drawFood(random: Random): Drawing {
  const bread: Bread = {
    outline:
      'M-166 -96C-160 -150 160 -150 166 -96L160 156Q160 180 134 180L-134 180Q-160 180 -160 156Z',
    crust: ['#8E5C3A', '#643A22', '#3C2012'],
    crumb: ['#B08256', '#8C5E38', '#5C361E'],
    drawCrumbMarks: (transform) => [
      drawPatch(
        createSpots(random, transform, { radiusX: 200, spacing: 24, size: 6 }),
        '#4A2814',
        0.55,
      ),
      drawPatch(
        createSpots(random, transform, { radiusX: 200, spacing: 36, size: 8 }),
        '#E8CC98',
        0.85,
      ),
    ],
  };
  const seeds = createSpots(
    random,
    { x: 310, y: 128, rotate: -10 },
    { radiusX: 160, radiusY: 46, spacing: 19, size: 5 },
  );
  return drawSlicedLoaf(bread, drawPatch(seeds, '#E8CC98', 0.9));
}
