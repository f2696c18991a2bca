import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';

export function drawFood(random: Random): Drawing {
  const drawPea = ([x, y]: Point): Drawing =>
    drawSolid(createEllipse(x, y, random(21, 24), 21, random(0, 180)), 'pea', {
      depth: 10,
      shadow: 0.7,
      marks: drawPatch(createEllipse(x - 7, y - 10, 6, 4, -30), '#fff', 0.5, 1.5),
    });
  return drawBowl('lilac', [
    drawSolid(createEllipse(256, 236, 166, 92), 'leaf'),
    createMoundPoints(random, 43, 130).map(drawPea),
  ]);
}
