import { drawSolid, type Drawing } from '../kit/drawing';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawCerealRing, TOASTED_OAT } from '../shapes/cereal';
import { drawSoupSpoon } from '../shapes/soupBowl';

export function drawFood(random: Random): Drawing {
  return drawBowl('coral', [
    drawSolid(createEllipse(256, 242, 196, 88), 'milk', { depth: 8, shadow: 0 }),
    drawSoupSpoon(),
    scatterPoints(random, 250, 240, 164, 64, 47).map((point) =>
      drawCerealRing(random, point, TOASTED_OAT),
    ),
  ]);
}
