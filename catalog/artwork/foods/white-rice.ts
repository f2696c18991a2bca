import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { createRectangle } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';

const MOUND = 'M58 250C62 160 160 98 256 98C352 98 450 160 454 250C420 350 92 350 58 250Z';
const GRAIN = createRectangle(32, 15, 12);

export function drawFood(random: Random): Drawing {
  const drawGrain = ([x, y]: Point): Drawing =>
    drawSolid(transformPath(GRAIN, { x, y, rotate: random(-60, 60) }), 'white', {
      depth: 4,
      shadow: 0.5,
      edge: 0.55,
    });
  return drawBowl('coral', [
    drawSolid(MOUND, 'white', { depth: 30 }),
    createMoundPoints(random, 24, 102).map(drawGrain),
    drawStroke('M150 322Q400 330 428 190', '#C9AE80', 60, 0.3, 20),
  ]);
}
