import type { Drawing } from '../kit/drawing';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawBowlFiller, drawCerealRing, TOASTED_OAT } from '../shapes/cereal';

export function drawFood(random: Random): Drawing {
  return drawBowl('teal', [
    drawBowlFiller(TOASTED_OAT),
    createMoundPoints(random, 54, 140).map((point) => drawCerealRing(random, point, TOASTED_OAT)),
  ]);
}
