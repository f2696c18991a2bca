import { clipDrawing, drawSolid, drawStroke, scaleDrawing, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { extrudePath } from '../kit/paths';
import { drawPlate } from '../kit/vessels';
import { drawGrillMarks } from '../shapes/grillMarks';

const SEARED_CHICKEN: Shades = ['#FBD99A', '#E8AC5C', '#B06A26'];
const WHITE_MEAT: Shades = ['#FFFBF0', '#FBEBD2', '#D8B286'];
const BREAST =
  'M46 250C70 190 150 122 250 118C290 116 322 134 326 168L240 286C180 296 110 270 62 268Q42 266 46 250Z';
const SLICE = 'M-88 22C-92 -24 -50 -44 0 -44C50 -44 92 -24 88 22C60 40 -60 40 -88 22Z';
const FIBERS = 'M-54 -10L-42 18M-28 -22L-14 20M2 -24L14 18M32 -20L42 16M58 -8L64 12';

function drawSlice(placement: Transform): Drawing {
  const transform = { ...placement, rotate: -44 };
  const face = transformPath(SLICE, transform);
  return [
    drawSolid(extrudePath(face, -22, -22), SEARED_CHICKEN, {
      depth: 9,
      texture: 'baked',
      shadow: 0.7,
      marks: drawGrillMarks(3, 170, transform),
    }),
    drawSolid(face, WHITE_MEAT, {
      depth: 5,
      shadow: 0,
      marks: [
        drawStroke(face, '#E0A050', 8, 0.9, 1.5),
        drawStroke(transformPath(FIBERS, transform), '#D8B286', 3, 0.5, 1),
      ],
    }),
  ];
}

export function drawFood(): Drawing {
  const slicedBreast = [
    drawSolid(extrudePath(BREAST, 0, 26), SEARED_CHICKEN, {
      depth: 26,
      texture: 'baked',
      gloss: 0.3,
      shadow: 0.6,
      marks: clipDrawing(
        BREAST,
        drawGrillMarks(5, 150, { x: 196, y: 208, rotate: -32, scale: 0.92 }),
      ),
    }),
    drawSlice({ x: 296, y: 246 }),
    drawSlice({ x: 342, y: 282, scale: 0.92 }),
    drawSlice({ x: 382, y: 316, scale: 0.76 }),
  ];
  return drawPlate(scaleDrawing(slicedBreast, { x: 266, y: 270, scale: 1.02 }));
}
