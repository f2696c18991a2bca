import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { getShades } from '../kit/materials';
import { extrudePath } from '../kit/paths';
import { drawSliceOfBread, type Bread } from './slicedBread';

const CUT_FACE: Transform = { x: 252, y: 252, scale: 0.68 };

/** Draws a loaf that recedes to the upper right, with two slices in front of its cut face. */
export function drawSlicedLoaf(bread: Bread, crustMarks: Drawing = []): Drawing {
  const body = extrudePath(transformPath(bread.outline, CUT_FACE), 112, -66);
  const sliceWall = { thickness: -11, offsetX: 19 };
  return [
    drawGroundShadow(282, 392, 206, 42, -21),
    drawSolid(body, bread.crust, {
      depth: 26,
      texture: 'baked',
      marks: [
        drawStroke('M354 228L470 160', getShades(bread.crust)[2], 22, 0.5, 8),
        drawStroke('M306 130L396 80', '#FFF0C4', 26, 0.35, 11),
        crustMarks,
      ],
    }),
    drawSliceOfBread(bread, CUT_FACE, { thickness: -1, offsetX: 2 }),
    drawSliceOfBread(bread, { ...CUT_FACE, x: 208, y: 282, rotate: -2 }, sliceWall),
    drawSliceOfBread(bread, { ...CUT_FACE, x: 156, y: 316, rotate: -6 }, sliceWall),
  ];
}
