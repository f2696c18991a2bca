import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { drawTakeoutCup } from '../shapes/takeoutCup';

const MILK_TEA: Shades = ['#F8E2C2', '#E4BC8C', '#B8824C'];
const PEARL_CENTERS: Point[] = [
  [222, 346],
  [300, 352],
  [190, 388],
  [260, 378],
  [326, 392],
  [226, 406],
  [288, 412],
  [194, 434],
  [320, 436],
  [236, 448],
  [276, 450],
];

export function drawFood(): Drawing {
  return [
    drawTakeoutCup(MILK_TEA, {}),
    PEARL_CENTERS.map((center) =>
      drawSolid(createEllipse(...center, 19), 'darkChocolate', {
        depth: 9,
        gloss: 0.7,
        shadow: 0.2,
      }),
    ),
    drawPatch(createEllipse(256, 166, 122, 28), '#F0D6B0'),
    drawSolid('M248 166L282 34Q306 24 324 44L290 172Q266 182 248 166Z', 'lilac', {
      depth: 11,
      gloss: 0.5,
      marks: drawPatch(createEllipse(303, 40, 17, 6, 14), '#54469A'),
    }),
  ];
}
