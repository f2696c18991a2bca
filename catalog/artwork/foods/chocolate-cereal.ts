import { drawSolid, type Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import { createEllipse, roughenPath } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawBowlFiller } from '../shapes/cereal';
import { drawSoupSpoon } from '../shapes/soupBowl';

export function drawFood(random: Random): Drawing {
  const drawPuff = ([x, y]: Point): Drawing =>
    drawSolid(roughenPath(random, createEllipse(x, y, random(22, 25)), 1, 7), 'chocolate', {
      depth: 11,
      texture: 'crumb',
      shadow: 0.7,
    });
  return drawBowl('yellow', [
    drawBowlFiller('chocolate'),
    drawSoupSpoon(),
    createMoundPoints(random, 44, 144).map(drawPuff),
  ]);
}
