import {
  clipDrawing,
  drawGroundShadow,
  drawPatch,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import type { Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const FLESH: Shades = ['#FF8E8A', '#F8485A', '#C21F40'];
const OUTLINE =
  'M-10 -204Q0 -220 10 -204L196 128Q200 138 190 144Q0 244 -190 144Q-200 138 -196 128Z';
const RIND_CURVE = 'M-240 112Q0 272 240 112';
const SEED = 'M0 -14C10 0 11 13 0 13C-11 13 -10 0 0 -14Z';
const SEED_CENTERS: Point[] = [
  [0, -84],
  [-38, -12],
  [38, -12],
  [-88, 62],
  [-30, 78],
  [32, 78],
  [90, 60],
];

export function drawFood(random: Random): Drawing {
  const rind = [
    drawStroke(RIND_CURVE, '#FFB8AE', 104, 0.8, 8),
    drawStroke(RIND_CURVE, '#F6FBD8', 84, 1, 2),
    drawStroke(RIND_CURVE, '#A6DB6A', 54, 1, 3),
    drawStroke(RIND_CURVE, '#2F8F3E', 34),
  ];
  const seeds = SEED_CENTERS.map(([x, y]) =>
    transformDrawing(
      [drawPatch(SEED, '#3E2024'), drawPatch(createEllipse(-2, 3, 1.8, 4), '#fff', 0.6)],
      { x, y, rotate: -x * 0.25, scale: 1.15 },
    ),
  );
  const pulp = drawPatch(
    createDotPattern(scatterPoints(random, 0, 0, 170, 190, 20), 2, 4),
    '#FFC0B8',
    0.35,
  );
  const side = 'M0 -212L40 -222Q46 -224 50 -216L234 106Q238 116 230 121L190 144Z';
  return [
    drawGroundShadow(262, 448, 170, 24),
    transformDrawing(
      [
        drawSolid(side, FLESH, {
          depth: 8,
          shadow: 0,
          marks: [rind, drawPatch(side, '#8E2038', 0.25)],
        }),
        drawSolid(OUTLINE, FLESH, { depth: 4, shadow: 0, edge: 0.3, marks: [pulp, seeds] }),
        clipDrawing(OUTLINE, rind),
      ],
      { x: 246, y: 256, rotate: 5, scale: 1.02 },
    ),
  ];
}
