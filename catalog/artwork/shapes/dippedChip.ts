import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';

const CHIP = 'M300 208L262 62Q260 48 274 52Q360 84 444 96Q458 100 448 110L350 212Q324 224 300 208Z';

/** Draws a tortilla chip that stands in the dip of `drawRamekin`, coated in `dipColor`. */
export function drawDippedChip(random: Random, dipColor: string): Drawing {
  const specks = scatterPoints(random, 346, 120, 96, 76, 20).map((point) =>
    createEllipse(...point, random(1.5, 4), random(1, 2.6)),
  );
  return drawSolid(CHIP, 'cracker', {
    depth: 6,
    texture: 'baked',
    edge: 0.9,
    marks: [
      drawPatch(specks.join(''), '#A55E1E', 0.6),
      drawPatch('M280 166Q310 150 336 172Q366 186 396 170L360 230L290 230Z', dipColor),
    ],
  });
}
