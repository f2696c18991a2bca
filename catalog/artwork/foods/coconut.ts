import {
  clipDrawing,
  drawGroundShadow,
  drawPatch,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const HUSK: Shades = ['#B9814E', '#87532C', '#4E2A16'];

export function drawFood(random: Random): Drawing {
  const createFibers = (): Path =>
    scatterPoints(random, 0, 0, 190, 210, 20)
      .map(([x, y]) =>
        transformPath('M0 -16Q4 0 0 16', { x, y, rotate: (x * y) / 420 + random(-12, 12) }),
      )
      .join('');
  const fibers = [
    drawStroke(createFibers(), '#4E2A16', 2.4, 0.45),
    drawStroke(createFibers(), '#DDAC74', 2, 0.55),
  ];
  const pores = drawPatch(
    createDotPattern(
      [
        [-52, -84],
        [-6, -92],
        [-22, -52],
      ],
      14,
      12,
    ),
    '#3C2010',
    0.9,
    1,
  );
  const cavity = createEllipse(0, 0, 112, 64);
  const half = [
    drawSolid(
      roughenPath(
        random,
        'M-160 0C-160 -136 160 -136 160 0C160 96 88 154 0 154C-88 154 -160 96 -160 0Z',
        2.4,
        7,
      ),
      HUSK,
      { depth: 22, marks: fibers },
    ),
    drawSolid(roughenPath(random, createEllipse(0, 0, 146, 90), 2.4, 16), 'white', {
      depth: 4,
      marks: [
        drawPatch(cavity, '#DDD2C4'),
        clipDrawing(cavity, drawPatch(createEllipse(14, 22, 108, 60), '#FFFDF8', 1, 13)),
      ],
    }),
  ];
  return [
    drawGroundShadow(170, 342, 110),
    drawGroundShadow(334, 460, 124),
    transformDrawing(
      drawSolid(roughenPath(random, createEllipse(0, 0, 156, 154), 2.4, 7), HUSK, {
        depth: 40,
        shadow: 0,
        marks: [fibers, pores],
      }),
      { x: 186, y: 194 },
    ),
    transformDrawing(half, { x: 322, y: 312, rotate: -16 }),
  ];
}
