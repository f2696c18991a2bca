import { drawPatch, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { BREAD_OUTLINE } from '../shapes/breadSlice';
import { createSpots } from '../shapes/browning';
import { drawSlicedLoaf } from '../shapes/slicedLoaf';

export function drawFood(random: Random): Drawing {
  return drawSlicedLoaf({
    outline: BREAD_OUTLINE,
    crust: 'golden',
    crumb: ['#FFFFFA', '#FFF7DE', '#E6C88E'],
    drawCrumbMarks: (transform) =>
      drawPatch(
        createSpots(random, transform, { radiusX: 156, spacing: 32, size: 6 }),
        '#E2B96E',
        0.35,
      ),
  });
}
