import { clipDrawing, drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createBlob, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawGriddleSpots } from '../shapes/flatbread';

const HALF_OUTLINE = 'M-172 0C-110 -40 110 -40 172 0C172 226 -172 226 -172 0Z';
const POCKET_OPENING = 'M-172 0C-90 -48 90 -48 172 0C90 36 -90 36 -172 0Z';

export function drawFood(random: Random): Drawing {
  const whole = { x: 212, y: 196, scaleY: 0.86, tilt: -12 };
  const half = { x: 300, y: 280, rotate: -24 };
  const hollow = transformPath(transformPath(POCKET_OPENING, { scale: 0.9, scaleY: 0.8 }), half);
  return [
    drawGroundShadow(190, 336, 140, 28),
    drawGroundShadow(330, 438, 130, 22),
    drawSolid(
      transformPath(createBlob(random, 0, 0, 186, 186, { count: 14, jitter: 0.02 }), whole),
      'dough',
      { depth: 26, texture: 'baked', marks: drawGriddleSpots(random, whole, 140) },
    ),
    drawSolid(transformPath(HALF_OUTLINE, half), 'dough', {
      depth: 24,
      texture: 'baked',
      shadow: 0.8,
      marks: drawGriddleSpots(random, half, 150),
    }),
    drawSolid(roughenPath(random, transformPath(POCKET_OPENING, half), 1.4), 'cream', {
      depth: 4,
      texture: 'baked',
      marks: [
        drawPatch(hollow, '#F0D49A'),
        clipDrawing(hollow, drawPatch(transformPath(hollow, { x: 4, y: 20 }), '#BE8640', 0.9, 7)),
      ],
    }),
  ];
}
