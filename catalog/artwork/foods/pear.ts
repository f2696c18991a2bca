import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { drawFruitLeaf } from '../shapes/fruitLeaf';

const SKIN: Shades = ['#F2F7A0', '#C6DA4C', '#7CA02A'];
const OUTLINE =
  'M262 96C320 96 326 160 340 204C354 250 408 280 408 356C408 436 336 472 256 472C176 472 104 436 104 356C104 282 162 252 180 204C196 160 204 96 262 96Z';

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(256, 466, 132),
    drawSolid(OUTLINE, SKIN, {
      depth: 40,
      shadow: 0,
      marks: [
        drawPatch(createEllipse(334, 356, 64, 76), '#F7A43C', 0.5, 28),
        drawPatch(
          createDotPattern(scatterPoints(random, 256, 310, 150, 180, 24), 1.7),
          '#8C8A2A',
          0.45,
        ),
        drawStroke('M240 116Q262 130 284 116', '#7CA02A', 5, 0.6, 2),
        drawStroke('M186 268Q148 298 144 344', '#fff', 15, 0.55, 5),
      ],
    }),
    drawSolid(createTube('M262 116Q262 70 238 40', 13, 19), 'chocolate', { depth: 6 }),
    drawFruitLeaf({ x: 262, y: 82, rotate: -10, scale: 1.05 }),
  ];
}
