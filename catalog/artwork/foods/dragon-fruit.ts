import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawFruitHalf } from '../shapes/fruitHalf';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#FF86B6', '#EE3582', '#A8145C'];
const BACK_BRACTS: Transform[] = [
  { y: -128 },
  { x: -40, y: -116, rotate: -26 },
  { x: 40, y: -116, rotate: 22 },
  { x: -90, y: -54, rotate: -34 },
  { x: 90, y: -54, rotate: 28 },
  { x: -106, y: 36, rotate: -36 },
];
const FRONT_BRACTS: Transform[] = [
  { x: -30, y: -50, rotate: -12 },
  { x: 36, y: -36, rotate: 8 },
  { x: -50, y: 44, rotate: -18 },
  { x: 20, y: 56 },
  { x: -36, y: 122, rotate: -22 },
];

function drawBract(transform: Transform): Drawing {
  return transformDrawing(
    drawSolid('M-28 0C-28 -36 -6 -48 4 -88C16 -54 30 -34 28 0Q0 16 -28 0Z', SKIN, {
      depth: 7,
      edge: 0.25,
      shadow: 0.25,
      marks: drawPatch(createEllipse(2, -76, 34, 38), '#A6D848', 1, 9),
    }),
    transform,
  );
}

export function drawFood(random: Random): Drawing {
  const seeds = scatterPoints(random, 0, 0, 114, 88, 16)
    .map(([x, y]) => createEllipse(x, y, 3.8, 2.4, random(0, 180)))
    .join('');
  const half = drawFruitHalf({
    outline: createEllipse(0, 0, 140, 110),
    skin: SKIN,
    flesh: 'milk',
    fleshScale: 0.87,
    fleshMarks: drawPatch(seeds, '#2E2430'),
  });
  const whole = [
    BACK_BRACTS.map(drawBract),
    drawSolid(createEllipse(0, 0, 120, 146), SKIN, { depth: 36, shadow: 0 }),
    FRONT_BRACTS.map(drawBract),
  ];
  return [
    drawGroundShadow(190, 392, 110),
    drawGroundShadow(346, 460, 112),
    transformDrawing(whole, { x: 186, y: 248, rotate: -6 }),
    transformDrawing(half, { x: 336, y: 326, rotate: -60 }),
  ];
}
