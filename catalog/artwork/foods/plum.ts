import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';
import { drawFruitHalf } from '../shapes/fruitHalf';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { drawHighlight } from '../shapes/highlight';
import { createRadialPattern } from '../shapes/radialPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#B876C4', '#772F86', '#3E1656'];
const FLESH: Shades = ['#FFE590', '#FDC24A', '#E07C2A'];

export function drawFood(): Drawing {
  const half = drawFruitHalf({
    outline: createEllipse(0, 0, 116, 98),
    skin: SKIN,
    flesh: FLESH,
    fleshMarks: [
      drawStroke(createEllipse(0, 0, 110, 93), '#E4524E', 18, 0.6, 7),
      drawPatch(createEllipse(0, 0, 60, 44), '#E8702E', 0.6, 8),
      drawStroke(createRadialPattern('M56 0L80 0', 22), '#FFEFB0', 2.5, 0.5),
    ],
  });
  const pit = drawSolid('M-50 0C-24 -42 26 -40 50 0C26 40 -24 42 -50 0Z', 'crust', {
    depth: 13,
    texture: 'crumb',
  });
  return [
    drawGroundShadow(190, 396, 124),
    drawGroundShadow(362, 452, 100),
    drawSolid(
      'M196 108C276 76 352 140 352 246C352 340 284 402 194 402C104 402 36 340 36 246C36 140 116 76 196 108Z',
      SKIN,
      {
        depth: 42,
        shadow: 0,
        marks: [
          drawPatch(createEllipse(130, 220, 70, 96), '#B7B2EA', 0.35, 22),
          drawStroke('M196 110C256 170 256 320 204 398', '#3E1656', 7, 0.6, 3),
          drawHighlight(108, 176, 34),
        ],
      },
    ),
    drawSolid(createTube('M196 114Q196 80 182 56', 12, 16), 'chocolate', { depth: 5 }),
    drawFruitLeaf({ x: 196, y: 90, rotate: -12, scale: 1.1 }),
    transformDrawing([half, pit], { x: 350, y: 338, rotate: -68 }),
  ];
}
