import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, extrudePath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#E2947C', '#BA5C50', '#7A2E38'];
const FLESH: Shades = ['#FFBA66', '#FB8E2C', '#D45E12'];
const WHOLE =
  'M-226 10C-190 -10 -150 -88 -40 -96C50 -104 150 -70 196 -30Q212 -18 230 -16Q234 -6 222 2C180 30 140 92 10 96C-90 100 -160 50 -222 28Q-232 20 -226 10Z';

export function drawFood(random: Random): Drawing {
  const creases = drawStroke(
    'M-130 -34Q-120 -14 -124 6M-50 -70Q-38 -54 -40 -36M40 -40Q52 -20 48 4M120 -42Q130 -28 128 -10M-60 24Q-52 42 -56 58',
    '#7A2E38',
    4,
    0.5,
    0.8,
  );
  const cutFace = [
    drawSolid(createEllipse(0, 0, 90), SKIN, { depth: 3, shadow: 0 }),
    drawSolid(createEllipse(0, 0, 84), FLESH, {
      depth: 4,
      shadow: 0,
      marks: [
        drawStroke(createEllipse(0, 0, 70), '#FFCE8A', 4, 0.6, 1.5),
        drawPatch(createDotPattern(scatterPoints(random, 0, 0, 56, 56, 18), 3), '#FFD69C', 0.6, 1),
      ],
    }),
  ];
  const sliceTransform = { x: 142, y: 390, scaleY: 0.62 };
  return [
    drawGroundShadow(330, 424, 140, 26, -10),
    drawGroundShadow(142, 452, 92),
    transformDrawing(
      drawSolid(WHOLE, SKIN, { depth: 32, texture: 'baked', shadow: 0, marks: creases }),
      { x: 248, y: 190, rotate: -22, scale: 1.04 },
    ),
    drawSolid('M268 254C350 226 420 256 478 262Q488 270 480 280C440 330 400 408 308 430Z', SKIN, {
      depth: 28,
      texture: 'baked',
      shadow: 0.6,
    }),
    transformDrawing(cutFace, { x: 288, y: 342, scaleY: 0.8, tilt: 77 }),
    drawSolid(extrudePath(transformPath(createEllipse(0, 0, 90), sliceTransform), 0, 22), SKIN, {
      depth: 9,
    }),
    transformDrawing(cutFace, sliceTransform),
  ];
}
