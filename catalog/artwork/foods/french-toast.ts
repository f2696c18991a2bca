import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { BREAD_OUTLINE } from '../shapes/breadSlice';
import { createSpots } from '../shapes/browning';
import { drawButterPat } from '../shapes/butterPat';
import { drawSliceOfBread, type Bread } from '../shapes/slicedBread';

const SYRUP =
  'M236 232C232 196 290 190 322 196C376 196 392 232 366 260C350 286 322 286 316 316C314 340 322 372 302 374C280 372 294 330 282 304C270 282 220 280 236 232Z';

export function drawFood(random: Random): Drawing {
  const bread: Bread = {
    outline: BREAD_OUTLINE,
    crust: 'crust',
    crumb: 'mozzarella',
    drawCrumbMarks: (transform) => [
      drawPatch(
        createSpots(random, transform, { radiusX: 150, spacing: 56, size: 42 }),
        '#E39432',
        0.8,
        8,
      ),
      drawPatch(
        createSpots(random, transform, { radiusX: 146, spacing: 70, size: 30 }),
        '#BC6420',
        0.5,
        7,
      ),
      drawPatch(
        createSpots(random, transform, { radiusX: 140, spacing: 13, size: 2.8 }),
        '#fff',
        0.9,
      ),
    ],
  };
  const wall = { thickness: 34, offsetX: 0 };
  return drawPlate([
    drawSliceOfBread(bread, { x: 196, y: 208, scale: 0.8, rotate: -24, scaleY: 0.7 }, wall),
    drawSliceOfBread(bread, { x: 304, y: 244, scale: 0.82, rotate: 20, scaleY: 0.7 }, wall),
    drawSolid(SYRUP, 'syrup', { depth: 9, gloss: 0.9 }),
    drawButterPat(306, 222, 0.85),
  ]);
}
