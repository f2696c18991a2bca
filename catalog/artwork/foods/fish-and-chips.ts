import { drawPatch, drawSlab, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createRectangle, extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks, drawFriedBumps } from '../shapes/flecks';
import { drawLemonHalfSlice } from '../shapes/lemonHalfSlice';

const FILLET =
  'M48 262C60 200 150 128 250 108C320 94 372 112 366 152C358 204 270 232 200 262C140 288 44 312 48 262Z';
const CHIPS: Transform[] = [
  { x: 392, y: 226, rotate: -52 },
  { x: 330, y: 264, rotate: -24 },
  { x: 402, y: 290, rotate: -40 },
  { x: 232, y: 330, rotate: -12 },
  { x: 300, y: 356, rotate: -8 },
  { x: 354, y: 304, rotate: 28 },
  { x: 290, y: 302, rotate: -48 },
  { x: 376, y: 250, rotate: 14 },
];
const TAIL =
  'M318 140C350 116 360 78 386 58C400 76 398 100 396 114C414 118 438 130 446 150C414 164 376 158 340 178Z';

export function drawFood(random: Random): Drawing {
  const blisters = transformPath(createFlecks(random, { radiusX: 166, radiusY: 60 }, 23, 10), {
    x: 206,
    y: 204,
    rotate: -26,
  });
  return drawPlate([
    drawSolid(roughenPath(random, TAIL, 2), 'breading', { texture: 'crumb' }),
    drawSolid(roughenPath(random, extrudePath(FILLET, 0, 22), 3.4, 11), 'breading', {
      depth: 28,
      texture: 'crumb',
      shadow: 0.65,
      marks: [drawPatch(FILLET, '#D8801E', 0.35, 10), drawFriedBumps(blisters)],
    }),
    CHIPS.map((chip) =>
      drawSlab(
        transformPath(createRectangle(136, 28, 7), { ...chip, scaleY: 0.85 }),
        'butter',
        'fry',
        { thickness: 16, texture: 'baked', shadow: 0.7 },
      ),
    ),
    drawLemonHalfSlice({ x: 130, y: 310, rotate: 14, scale: 0.9 }),
  ]);
}
