import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createTube } from '../kit/paths';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { drawHighlight } from '../shapes/highlight';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#F8586A', '#CC1634', '#740C2A'];
const OUTLINE =
  'M0 -80C44 -108 106 -76 106 -4C106 60 56 96 0 96C-56 96 -106 60 -106 -4C-106 -76 -44 -108 0 -80Z';

export function drawFood(): Drawing {
  const cherry = drawSolid(OUTLINE, SKIN, {
    depth: 34,
    marks: [
      drawStroke('M-28 -62Q0 -42 28 -62', '#740C2A', 7, 0.7, 2.5),
      drawHighlight(-56, -32, 26, 0.75),
      drawStroke('M74 30Q62 62 30 72', '#FF8C96', 7, 0.5, 4),
    ],
  });
  return [
    drawGroundShadow(370, 430, 90),
    drawGroundShadow(146, 456, 96),
    transformDrawing(cherry, { x: 372, y: 338, rotate: -8, scale: 0.98 }),
    transformDrawing(cherry, { x: 146, y: 358, rotate: 10, scale: 1.04 }),
    drawSolid(createTube('M364 282Q346 150 280 62', 13, 11), 'pea', { depth: 5 }),
    drawSolid(createTube('M156 298Q186 150 280 62', 13, 11), 'pea', { depth: 5 }),
    drawFruitLeaf({ x: 284, y: 64, rotate: 12, scale: 1.25 }),
    drawSolid(createTube('M266 54L296 62', 20), 'cocoa', { depth: 6 }),
  ];
}
