import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import { transformDrawing } from './transformDrawing';

export function drawCornKernel(transform: Transform): Drawing {
  return transformDrawing(
    drawSolid('M-21 -10C-21 -26 21 -26 21 -10C21 4 16 20 0 21C-16 20 -21 4 -21 -10Z', 'yellow', {
      depth: 9,
      gloss: 0.7,
      shadow: 0.75,
      marks: drawPatch(createEllipse(0, 18, 9, 10), '#FFF8D0', 0.9, 2),
    }),
    transform,
  );
}
