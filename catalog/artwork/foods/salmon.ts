import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { extrudePath } from '../kit/paths';
import { drawPlate } from '../kit/vessels';
import { drawLemonHalfSlice } from '../shapes/lemonHalfSlice';

const FILLET =
  'M66 244C110 196 250 134 346 120C380 118 440 172 446 200C380 250 250 304 148 326C116 320 68 274 66 244Z';
const FAT_LINE = 'M-44 -62Q6 -44 16 -10Q4 20 36 50L38 96';
const SKIN: Shades = ['#C8CCD4', '#8E94A4', '#565C70'];

export function drawFood(): Drawing {
  const flakes = mapRange(8, (index) =>
    transformPath(FAT_LINE, { x: 108 + index * 39, y: 268 - index * 16 }),
  ).join('');

  return drawPlate([
    drawSolid(extrudePath(FILLET, 0, 56), SKIN, { depth: 6, texture: 'baked' }),
    drawSolid(extrudePath(FILLET, 0, 46), 'salmon', {
      depth: 16,
      shadow: 0,
      marks: drawStroke(flakes, '#FFE2CE', 4, 0.7, 1),
    }),
    drawSolid(FILLET, 'salmon', {
      depth: 8,
      gloss: 0.4,
      texture: 'baked',
      shadow: 0.3,
      edge: 0.3,
      marks: [
        drawStroke(transformPath(flakes, { x: 5, y: 1 }), '#E0603C', 6, 0.45, 2),
        drawStroke(flakes, '#FFEBDC', 5, 0.9, 0.8),
      ],
    }),
    drawLemonHalfSlice({ x: 372, y: 326, rotate: -26 }),
  ]);
}
