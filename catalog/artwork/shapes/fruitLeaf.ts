import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import { transformDrawing } from './transformDrawing';

/** Draws a leaf that starts at the origin and is 130 px long on the x axis before `transform`. */
export function drawFruitLeaf(transform: Transform): Drawing {
  const sideVeins = 'M28 -3L48 -22M54 -5L76 -22M82 -4L98 -15M28 -3L50 16M54 -5L78 14M82 -4L98 8';
  return transformDrawing(
    drawSolid('M0 0C24 -46 92 -44 130 0C94 36 28 42 0 0Z', 'leaf', {
      depth: 10,
      shadow: 0.3,
      marks: [
        drawStroke('M2 0Q60 -9 120 -1', '#C4EA8A', 3.5, 0.8),
        drawStroke(sideVeins, '#C4EA8A', 2, 0.5),
      ],
    }),
    transform,
  );
}
