import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import { createDotPattern } from '../shapes/dotPattern';
import { transformDrawing } from '../shapes/transformDrawing';

function drawStalk(transform: Transform): Drawing {
  const cutEnd =
    'M-48 150Q-38 138 -26 148C-18 172 18 172 26 148Q38 138 48 150C48 214 -48 214 -48 150Z';
  const bundles = createDotPattern(
    [
      [-36, 168],
      [-22, 184],
      [0, 189],
      [22, 184],
      [36, 168],
    ],
    2.6,
  );
  return transformDrawing(
    [
      drawSolid(
        'M-42 -170Q-32 -180 -22 -172Q0 -152 22 -172Q32 -180 42 -170L48 152C48 212 -48 212 -48 152Z',
        'stalk',
        {
          depth: 10,
          shadow: 0.65,
          marks: [
            drawPatch('M-21 -180L21 -180L26 176L-26 176Z', '#6FB042', 0.6, 3),
            drawStroke('M8 -156L10 164', '#D8F09C', 14, 0.7, 5),
            drawStroke('M-32 -168L-37 146M32 -168L37 146', '#EDF9C4', 6, 0.85, 1.2),
            drawStroke('M-12 -160L-14 160M0 -160L0 164M14 -160L17 160', '#5C9E3E', 1.8, 0.45),
          ],
        },
      ),
      drawSolid(cutEnd, ['#F8FDE0', '#E2F3B2', '#8FC25C'], {
        depth: 4,
        shadow: 0,
        marks: drawPatch(bundles, '#7DB84A', 0.85),
      }),
    ],
    transform,
  );
}

export function drawFood(): Drawing {
  const leaf = drawSolid(
    'M0 0L-30 -18L-24 -28L-46 -48L-34 -54L-38 -74L-16 -66L-14 -88L-6 -84L0 -104L6 -84L14 -88L16 -66L38 -74L34 -54L46 -48L24 -28L30 -18Z',
    'pea',
    { depth: 8, marks: drawStroke('M0 0L0 -80M0 -20L-28 -56M0 -20L28 -56', '#35842B', 2.4, 0.55) },
  );
  return [
    drawGroundShadow(256, 388, 204, 56, -20),
    [-26, 92, 34].map((rotate) => transformDrawing(leaf, { x: 346, y: 128, rotate, scale: 1.02 })),
    drawStalk({ x: 172, y: 244, rotate: 34, scale: 0.98 }),
    drawStalk({ x: 338, y: 320, rotate: 46, scale: 0.96 }),
    drawStalk({ x: 252, y: 266, rotate: 36, scale: 1.06 }),
  ];
}
