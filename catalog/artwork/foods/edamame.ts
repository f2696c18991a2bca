import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createTube } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const POD_SKIN: Shades = ['#BFE274', '#7DB83E', '#3F7E2C'];
const POD =
  'M-176 -18C-150 -22 -140 -46 -100 -44C-70 -42 -66 -30 -50 -30C-34 -30 -28 -40 0 -40C28 -40 34 -30 50 -32C66 -34 72 -48 102 -48C136 -48 150 -34 180 -40C160 10 140 38 102 42C76 44 68 36 52 38C36 40 30 52 0 52C-30 52 -36 40 -52 38C-68 36 -76 46 -104 42C-144 36 -156 4 -178 -6Z';
const BEAN_PLACEMENTS: Transform[] = [
  { x: 256, y: 428, rotate: 10 },
  { x: 424, y: 396, rotate: -30 },
  { x: 344, y: 434, rotate: -10 },
];

export function drawFood(random: Random): Drawing {
  const pod = [
    drawSolid(createTube('M-172 -12Q-192 -16 -200 -32', 12), 'olive', { depth: 4 }),
    drawSolid(POD, POD_SKIN, {
      depth: 20,
      shadow: 0.6,
      marks: [
        drawStroke('M-52 -34Q-44 4 -52 40M50 -34Q58 4 52 40', '#3F7E2C', 16, 0.45, 7),
        drawPatch(
          createDotPattern(
            [
              [-104, -10],
              [-4, -4],
              [98, -12],
            ],
            28,
            18,
          ),
          '#DDF29E',
          0.75,
          8,
        ),
        drawPatch(createDotPattern(scatterPoints(random, 0, 0, 180, 56, 11), 1, 2), '#F3FAD2', 0.5),
      ],
    }),
  ];
  const bean = drawSolid(
    'M0 -24C26 -34 44 -18 42 2C40 38 -40 38 -42 2C-44 -18 -26 -34 0 -24Z',
    'lime',
    { depth: 14, gloss: 0.7 },
  );
  return [
    drawGroundShadow(226, 372, 180, 36, -8),
    drawGroundShadow(340, 448, 120, 18, -8),
    transformDrawing(pod, { x: 246, y: 136, rotate: -16, scale: 1.06 }),
    transformDrawing(pod, { x: 286, y: 226, rotate: -4, scale: 1.08 }),
    transformDrawing(pod, { x: 250, y: 324, rotate: -10, scale: 1.1 }),
    BEAN_PLACEMENTS.map((placement) => transformDrawing(bean, placement)),
  ];
}
