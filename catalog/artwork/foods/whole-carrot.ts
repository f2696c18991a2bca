import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createScallop, createTube } from '../kit/paths';
import type { Random } from '../kit/random';
import { transformDrawing } from '../shapes/transformDrawing';

const ROOT =
  'M0 -118C50 -120 76 -98 72 -52C66 40 36 190 10 256Q0 274 -10 256C-36 190 -66 40 -72 -52C-76 -98 -50 -120 0 -118Z';
const CREASES =
  'M-72 -50Q-44 -38 -14 -40M68 -8Q42 4 16 2M-60 44Q-36 54 -10 52M50 96Q30 106 10 104M-40 146Q-24 154 -6 152M28 196Q16 202 4 200';

export function drawFood(random: Random): Drawing {
  const frond = [
    drawSolid(createTube('M0 4L0 -90', 18, 12), 'pea', { depth: 6, shadow: 0 }),
    drawSolid(
      createScallop(random, 0, -116, 33, 62, { count: 9, jitter: 0.05, bulge: 0.5 }),
      'leaf',
      {
        depth: 13,
        marks: drawStroke(
          'M0 -50L0 -156M0 -84L-22 -106M0 -84L22 -106M0 -116L-18 -138M0 -116L18 -138',
          '#B6E57C',
          3.5,
          0.7,
        ),
      },
    ),
  ];
  return [
    drawGroundShadow(180, 462, 130, 18, -6),
    transformDrawing(
      [
        [-36, 36, 0].map((rotate) => transformDrawing(frond, { y: -108, rotate })),
        drawSolid(ROOT, 'carrot', {
          depth: 28,
          marks: [
            drawStroke(CREASES, '#C2480C', 5, 0.6, 0.8),
            drawStroke(transformPath(CREASES, { y: 5 }), '#FFC080', 3, 0.6, 1),
            drawStroke('M-44 -78Q-46 -10 -30 80', '#fff', 10, 0.35, 4),
          ],
        }),
      ],
      { x: 228, y: 282, rotate: 42, scale: 0.98 },
    ),
  ];
}
