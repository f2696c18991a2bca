import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createBlob, createRectangle, createScallop, createTube } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';

const CHILI_SAUCE: Shades = ['#DE6234', '#B83C1C', '#782010'];
const KIDNEY_BEAN: Shades = ['#C8504A', '#8E2226', '#54101A'];
const BEAN_OUTLINE = 'M-26 0C-28 -22 28 -22 26 0C26 16 10 14 0 9C-10 14 -26 16 -26 0Z';
const GROUND_BEEF: Shades = ['#C8703E', '#9C4622', '#642412'];

export function drawFood(random: Random): Drawing {
  const drawMince = ([x, y]: Point): Drawing =>
    drawSolid(createScallop(random, x, y, 17, 13, { count: 6, jitter: 0.2 }), GROUND_BEEF, {
      depth: 6,
      texture: 'crumb',
      edge: 0.25,
    });
  const drawKidneyBean = ([x, y]: Point): Drawing =>
    drawSolid(transformPath(BEAN_OUTLINE, { x, y, rotate: random(-70, 70) }), KIDNEY_BEAN, {
      depth: 8,
      gloss: 0.8,
    });
  const drawTomato = ([x, y]: Point): Drawing =>
    drawSolid(
      transformPath(createRectangle(30, 24, 7), { x, y, rotate: random(0, 90) }),
      'tomato',
      { depth: 7, gloss: 0.5 },
    );
  const drawShred = ([x, y]: Point): Drawing =>
    drawSolid(
      transformPath(createTube('M-20 0Q0 -7 20 0', 9), { x, y, rotate: random(-70, 70) }),
      'cheddar',
      { depth: 4 },
    );
  return drawBowl('blue', [
    drawSolid(createBlob(random, 256, 236, 202, 104, { count: 16, jitter: 0.03 }), CHILI_SAUCE, {
      depth: 20,
      gloss: 0.4,
      texture: 'soft',
    }),

    scatterPoints(random, 256, 234, 176, 86, 32).map(drawMince),
    scatterPoints(random, 256, 236, 160, 76, 74).map(drawTomato),
    scatterPoints(random, 256, 236, 168, 80, 50).map(drawKidneyBean),
    scatterPoints(random, 250, 190, 40, 20, 16).map(drawShred),
  ]);
}
