import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawBananaCoin } from '../shapes/bananaCoin';

const HALF_BANANA = 'M70 92C130 130 220 128 312 84L350 176C240 232 100 204 56 112Z';
const COIN_CENTERS: Point[] = [
  [388, 222],
  [126, 256],
  [256, 238],
  [336, 312],
  [206, 322],
];

export function drawFood(random: Random): Drawing {
  return drawPlate(
    [
      drawSolid(HALF_BANANA, 'yellow', {
        depth: 22,
        marks: drawStroke('M62 102C130 168 230 168 326 122', '#E39B0C', 4, 0.5, 1.5),
      }),
      drawSolid(createEllipse(62, 100, 11, 15, 36), 'chocolate', { depth: 5 }),
      drawSolid(createEllipse(331, 130, 34, 51, -22), 'yellow', { depth: 4, shadow: 0 }),
      drawSolid(createEllipse(332, 130, 27, 43, -22), 'cream', {
        depth: 4,
        shadow: 0,
        marks: drawPatch(createEllipse(332, 130, 9, 15, -22), '#DDB255', 0.7, 3),
      }),
      COIN_CENTERS.map(([x, y]) =>
        drawBananaCoin(random, { x, y, scale: 1.02, scaleY: 0.78, rotate: random(0, 120) }),
      ),
    ],
    'teal',
  );
}
