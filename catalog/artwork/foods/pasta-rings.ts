import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';

const SAUCE: Shades = ['#FA8A48', '#EA5A26', '#B03414'];
const COATED_PASTA: Shades = ['#FFDC96', '#FCB04E', '#D8601C'];
// The mirrored inner circle winds the other way, which leaves a hole.
const RING = createEllipse(0, 0, 29) + transformPath(createEllipse(0, 0, 15), { scaleY: -1 });

export function drawFood(random: Random): Drawing {
  const drawRing = ([x, y]: Point): Drawing =>
    drawSolid(
      transformPath(RING, {
        x,
        y,
        scale: random(0.85, 1.2),
        scaleY: random(0.7, 0.9),
        tilt: random(-25, 25),
      }),
      COATED_PASTA,
      { depth: 5, gloss: 0.6, shadow: 0.7, shadowColor: '#A32616' },
    );
  return drawBowl('blue', [
    drawSolid(createEllipse(256, 234, 198, 94), SAUCE, { gloss: 0.4, texture: 'soft' }),
    scatterPoints(random, 256, 232, 170, 78, 44).map(drawRing),
    scatterPoints(random, 256, 208, 128, 66, 58).map(drawRing),
  ]);
}
