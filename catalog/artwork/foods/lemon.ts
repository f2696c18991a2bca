import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawCitrusSegments, drawPeelPores } from '../shapes/citrusFruit';
import { drawFruitHalf } from '../shapes/fruitHalf';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { drawHighlight } from '../shapes/highlight';
import { transformDrawing } from '../shapes/transformDrawing';

const PEEL: Shades = ['#FFF79C', '#FFDF2E', '#E0A40C'];
const OUTLINE =
  'M-190 -20Q-174 -26 -166 -42C-134 -108 -70 -132 0 -132C70 -132 132 -106 162 -48Q170 -32 188 -26C214 -16 214 16 188 26Q170 32 162 48C132 106 70 132 0 132C-70 132 -134 108 -166 42Q-174 26 -190 20C-208 12 -208 -12 -190 -20Z';

export function drawFood(random: Random): Drawing {
  const half = drawFruitHalf({
    outline: createEllipse(0, 0, 106),
    skin: PEEL,
    flesh: 'cream',
    fleshScale: 0.94,
    fleshMarks: drawCitrusSegments(PEEL),
  });
  return [
    drawGroundShadow(200, 358, 130),
    drawGroundShadow(354, 454, 104),
    drawFruitLeaf({ x: 380, y: 140, rotate: -124, scale: 1.05 }),
    drawSolid(transformPath(OUTLINE, { x: 226, y: 224, rotate: -26 }), PEEL, {
      depth: 38,
      shadow: 0,
      marks: [drawPeelPores(random, [226, 224], 200, PEEL), drawHighlight(152, 168, 44, 0.5)],
    }),
    transformDrawing(half, { x: 348, y: 336, scale: 1.1, scaleY: 0.88, tilt: -52 }),
  ];
}
