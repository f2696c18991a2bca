import { drawSolid, type Drawing } from '../kit/drawing';
import { createEllipse } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { BAKED_BEAN, BEAN_SAUCE, drawGlossyBean } from '../shapes/beans';

export function drawFood(random: Random): Drawing {
  return drawBowl('teal', [
    drawSolid(createEllipse(256, 236, 198, 96), BEAN_SAUCE, { gloss: 0.5 }),
    createMoundPoints(random, 45, 148).map((point) => drawGlossyBean(random, point, BAKED_BEAN, 1)),
  ]);
}
