import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Material, Shades } from '../kit/materials';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawChopsticks } from '../shapes/chopsticks';
import { drawNoodleNest } from '../shapes/noodleNest';

const SOY_NOODLES: Shades = ['#F6CC80', '#DC9C46', '#96561C'];
const VEGETABLE_STRIPS: [Material, Transform][] = [
  ['carrot', { x: 180, y: 186, rotate: -34 }],
  ['leaf', { x: 300, y: 162, rotate: 18 }],
  ['red', { x: 366, y: 232, rotate: 56 }],
  ['leaf', { x: 136, y: 264, rotate: 44 }],
  ['red', { x: 226, y: 240, rotate: 14 }],
  ['carrot', { x: 304, y: 272, rotate: -38 }],
  ['carrot', { x: 196, y: 322, rotate: 20 }],
  ['leaf', { x: 326, y: 326, rotate: -18 }],
];
const STRIP = 'M-38 -6Q0 -18 38 -6L36 12Q0 2 -36 12Z';

export function drawFood(random: Random): Drawing {
  return drawPlate([
    drawNoodleNest(random, SOY_NOODLES),
    VEGETABLE_STRIPS.map(([material, transform]) =>
      drawSolid(transformPath(STRIP, transform), material, { depth: 6, gloss: 0.6, shadow: 0.7 }),
    ),
    drawChopsticks('crimson', { x: 200, y: 410, rotate: -23 }),
  ]);
}
