import { drawGroundShadow, drawPatch, drawSlab, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawDairyBlock } from '../shapes/dairyBlock';

const AGED_CHEDDAR: Shades = ['#FFDA78', '#FFB22E', '#DE740C'];
const BOARD = transformPath(createRectangle(410, 280, 44), {
  x: 256,
  y: 306,
  rotate: 22,
  scaleY: 0.6,
});
const SLICE = createRectangle(116, 146, 10);

function drawSlice(x: number, y: number, rotate: number): Drawing {
  return drawSlab(transformPath(SLICE, { x, y, rotate, scaleY: 0.62 }), 'cheddar', AGED_CHEDDAR, {
    thickness: 11,
  });
}

export function drawFood(random: Random): Drawing {
  const pores = scatterPoints(random, 164, 236, 70, 44, 42)
    .map((point) => createEllipse(...point, random(5, 11)))
    .join('');
  return [
    drawGroundShadow(256, 350, 214, 90, 8),
    drawSlab(BOARD, 'wheat', 'wheat', { thickness: 18, shadow: 0 }),
    drawDairyBlock(
      { x: 218, y: 142, width: 250, length: 160, height: 136, rotate: 32 },
      AGED_CHEDDAR,
    ),
    drawPatch(transformPath(pores, { y: 2 }), '#FFDA78'),
    drawPatch(pores, '#E68A14'),
    drawSlice(366, 312, 40),
    drawSlice(296, 344, 62),
  ];
}
