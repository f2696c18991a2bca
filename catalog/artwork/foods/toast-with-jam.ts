import { drawPatch, drawSolid, drawStroke, scaleDrawing, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createSmoothPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { BREAD_TRANSFORM, drawToast } from '../shapes/breadSlice';
import { createSpots } from '../shapes/browning';

const JAM: Shades = ['#F8564F', '#D81F35', '#8E0E26'];
const SPREAD_OUTLINE = createSmoothPath([
  [-150, -110],
  [-70, -156],
  [0, -134],
  [80, -156],
  [150, -104],
  [98, -40],
  [128, 30],
  [104, 80],
  [124, 146],
  [40, 128],
  [-20, 152],
  [-126, 136],
  [-104, 60],
  [-126, 0],
  [-100, -48],
]);

export function drawFood(random: Random): Drawing {
  const ridges = transformPath(
    'M-84 -84Q-10 -122 70 -96M-70 0Q0 -40 74 -16M-68 88Q0 50 66 72',
    BREAD_TRANSFORM,
  );
  const toast = [
    drawToast(random),
    drawSolid(transformPath(SPREAD_OUTLINE, BREAD_TRANSFORM), JAM, {
      depth: 13,
      gloss: 0.8,
      marks: [
        drawPatch(
          createSpots(random, BREAD_TRANSFORM, {
            radiusX: 110,
            radiusY: 130,
            spacing: 52,
            size: 18,
          }),
          '#9E1028',
          0.55,
          2,
        ),
        drawStroke(transformPath(ridges, { y: 10 }), '#9E1028', 12, 0.45, 4),
        drawStroke(ridges, '#FFC1B8', 6, 0.65, 2),
        drawPatch(
          createSpots(random, BREAD_TRANSFORM, {
            radiusX: 120,
            radiusY: 136,
            spacing: 32,
            size: 3,
          }),
          '#FFD79A',
          0.8,
        ),
      ],
    }),
  ];
  return scaleDrawing(toast, { x: 256, y: 260, scale: 1.08 });
}
