import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { drawHighlight } from '../shapes/highlight';

const SKIN: Shades = ['#FFDF9C', '#FFB066', '#E2583E'];
const OUTLINE =
  'M256 130C340 84 448 146 446 276C444 390 350 448 280 458Q260 462 250 470Q240 460 222 456C140 440 66 380 66 272C66 150 172 88 256 130Z';
const CREASE = 'M256 132C340 200 338 370 254 464';

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(256, 462, 136),
    drawSolid(OUTLINE, SKIN, {
      depth: 44,
      shadow: 0,
      marks: [
        drawPatch(createEllipse(396, 270, 90, 160), '#F4564E', 0.8, 30),
        drawPatch(createEllipse(210, 350, 110, 100), '#FA6E5C', 0.75, 38),
        drawStroke(transformPath(CREASE, { x: -10 }), '#FFD9A6', 12, 0.6, 6),
        drawStroke(CREASE, '#CC4238', 7, 0.7, 3),
        drawPatch(
          createDotPattern(scatterPoints(random, 256, 286, 190, 180, 11), 1.3),
          '#FFF0DA',
          0.3,
        ),
        drawHighlight(150, 200, 46, 0.25),
      ],
    }),
    drawFruitLeaf({ x: 256, y: 124, rotate: -24, scale: 1.3 }),
    drawFruitLeaf({ x: 254, y: 124, rotate: -150 }),
    drawSolid(createTube('M256 134L252 98', 16), 'chocolate', { depth: 6 }),
  ];
}
