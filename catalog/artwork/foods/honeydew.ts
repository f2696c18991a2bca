import { drawGroundShadow, drawPatch, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { drawFruitHalf } from '../shapes/fruitHalf';
import { drawMelonWedge } from '../shapes/melonWedge';
import { createRadialPattern } from '../shapes/radialPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const FLESH: Shades = ['#E9F9C4', '#BFE68C', '#78B655'];
const RIND: Shades = ['#FFF6A8', '#F5DF62', '#C4A430'];

export function drawFood(): Drawing {
  const seeds =
    createRadialPattern(createEllipse(44, 0, 13, 5.5, 12), 13) +
    createRadialPattern(createEllipse(18, 0, 10, 5), 6);
  const half = drawFruitHalf({
    outline: createEllipse(0, 0, 164),
    skin: RIND,
    flesh: FLESH,
    fleshMarks: [
      drawStroke(createEllipse(0, 0, 156), '#7CC24C', 16, 0.7, 5),
      drawPatch(createEllipse(0, 0, 84), '#F6FBD4', 0.8, 10),
      drawPatch(createEllipse(0, 0, 64), '#D9B659', 1, 2),
      drawPatch(seeds, '#FFF3CC'),
      drawStroke(seeds, '#B98C38', 1.2, 0.6),
    ],
  });
  return [
    drawGroundShadow(272, 464, 150, 20),
    transformDrawing(half, { x: 226, y: 166, scaleY: 0.78, tilt: -20 }),
    transformDrawing(drawMelonWedge(FLESH, RIND), { x: 274, y: 346, rotate: -9, scale: 1.02 }),
  ];
}
