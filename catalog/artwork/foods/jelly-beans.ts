import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { type Material } from '../kit/materials';

const BEAN =
  'M-68 -6C-68 -44 -34 -46 -14 -34Q0 -27 14 -34C34 -46 68 -44 68 -6C68 28 34 42 0 42C-34 42 -68 28 -68 -6Z';
const BEANS: [Material, Transform][] = [
  ['purple', { x: 196, y: 124, rotate: -24 }],
  ['orange', { x: 330, y: 138, rotate: 32 }],
  ['yellow', { x: 114, y: 222, rotate: -54 }],
  ['candyPink', { x: 404, y: 240, rotate: 236 }],
  ['green', { x: 254, y: 218, rotate: 168 }],
  ['navy', { x: 100, y: 344, rotate: 40 }],
  ['red', { x: 204, y: 302, rotate: 22 }],
  ['yellow', { x: 332, y: 310, rotate: -30 }],
  ['green', { x: 404, y: 382, rotate: -26 }],
  ['orange', { x: 246, y: 398, rotate: 4 }],
];

function drawBean([material, transform]: [Material, Transform]): Drawing {
  return drawSolid(transformPath(BEAN, transform), material, {
    depth: 20,
    gloss: 0.85,
    shadow: 0.35,
  });
}

export function drawFood(): Drawing {
  return [drawGroundShadow(256, 412, 206, 38), BEANS.map(drawBean)];
}
