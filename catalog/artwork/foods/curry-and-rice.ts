import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';
import { drawRiceGrains } from '../shapes/riceGrains';

const CURRY: Shades = ['#F9AE48', '#E27E1E', '#A44A10'];
const CHUNK_CENTERS: Point[] = [
  [326, 200],
  [390, 238],
  [300, 262],
  [360, 302],
  [226, 322],
  [292, 336],
];
const SAUCE =
  'M270 176C310 150 400 168 432 222C462 290 390 366 290 374C220 380 150 360 158 326C166 296 224 296 246 262C262 234 248 196 270 176Z';

export function drawFood(random: Random): Drawing {
  return drawPlate(
    [
      drawSolid(createEllipse(180, 220, 122, 94), 'white', { depth: 30, shadowColor: '#2F8789' }),
      drawRiceGrains(random, scatterPoints(random, 180, 218, 116, 88, 14)),
      drawSolid(SAUCE, CURRY, { depth: 12, gloss: 0.55, texture: 'soft' }),
      CHUNK_CENTERS.map(([x, y]) =>
        drawSolid(
          roughenPath(
            random,
            transformPath(createRectangle(58, 50, 16), { x, y, rotate: random(-40, 40) }),
            2.5,
            14,
          ),
          CURRY,
          { depth: 14, gloss: 0.6, shadow: 0.8, edge: 0.4 },
        ),
      ),
      drawPatch(
        createFlecks(random, { x: 330, y: 270, radiusX: 76, radiusY: 76 }, 38, 5),
        '#3F8A30',
        0.9,
      ),
    ],
    'teal',
  );
}
