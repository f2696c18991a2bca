import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawCitrusSegments, drawPeelPores } from '../shapes/citrusFruit';
import { transformDrawing } from '../shapes/transformDrawing';

const PEEL = 'M-110 0L110 0C116 76 64 134 0 134C-64 134 -116 76 -110 0Z';
const CUT_FACE = 'M-103 -2Q0 -12 103 -2C103 56 57 102 0 102C-57 102 -103 56 -103 -2Z';

export function drawFood(random: Random): Drawing {
  const wedge = [
    drawSolid(PEEL, 'carrot', {
      depth: 12,
      shadow: 0.45,
      marks: drawPeelPores(random, [0, 40], 120, 'carrot'),
    }),
    drawSolid(CUT_FACE, 'peach', { depth: 3, shadow: 0, marks: drawCitrusSegments('orange') }),
  ];
  return [
    drawGroundShadow(256, 452, 150, 24),
    transformDrawing(wedge, { x: 162, y: 104, rotate: -20, scale: 1.24 }),
    transformDrawing(wedge, { x: 354, y: 196, rotate: 20, scale: 1.24 }),
    transformDrawing(wedge, { x: 206, y: 278, rotate: -8, scale: 1.4 }),
  ];
}
