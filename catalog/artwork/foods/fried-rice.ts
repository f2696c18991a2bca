import { drawSolid, type Drawing } from '../kit/drawing';
import { getCyclicItem, transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createBlob, createEllipse, createRectangle } from '../kit/paths';
import { createMoundPoints, scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawRiceGrains } from '../shapes/riceGrains';

const SEASONED_RICE: Shades = ['#FFEDBC', '#F0CC82', '#BC8838'];
const MOUND = 'M58 250C62 160 160 98 256 98C352 98 450 160 454 250C420 350 92 350 58 250Z';

export function drawFood(random: Random): Drawing {
  const drawPea = ([x, y]: Point): Drawing =>
    drawSolid(createEllipse(x, y, 15), 'pea', { depth: 8, gloss: 0.5, shadow: 0.6 });
  const drawCarrot = ([x, y]: Point): Drawing =>
    drawSolid(
      transformPath(createRectangle(28, 25, 6), { x, y, rotate: random(0, 90) }),
      'carrot',
      { depth: 7, shadow: 0.6 },
    );
  const drawEgg = ([x, y]: Point): Drawing =>
    drawSolid(createBlob(random, x, y, 24, 16, { jitter: 0.35 }), 'egg', {
      depth: 6,
      texture: 'soft',
      shadow: 0.6,
    });
  return drawBowl('blue', [
    drawSolid(MOUND, SEASONED_RICE, { depth: 30 }),
    drawRiceGrains(random, createMoundPoints(random, 25, 102), SEASONED_RICE, 32),
    scatterPoints(random, 256, 216, 164, 96, 44).map((point, index) =>
      getCyclicItem([drawPea, drawCarrot, drawPea, drawEgg, drawCarrot], index)(point),
    ),
  ]);
}
