import { drawSolid, type Drawing } from '../kit/drawing';
import { mapRange, transformPath } from '../kit/geometry';
import { createTube } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawNoodleNest } from '../shapes/noodleNest';

const FORK =
  'M-30 0L-30 -62C-30 -88 -10 -88 -8 -108L-14 -200C-14 -222 14 -222 14 -200L8 -108C10 -88 30 -88 30 -62L30 0L21 0L19 -58L14 -58L13 0L4 0L2 -58L-2 -58L-4 0L-13 0L-14 -58L-19 -58L-21 0Z';
const LOOSE_STRANDS = [
  'M206 196C150 230 190 300 150 336C130 354 104 344 92 330',
  'M286 196C340 240 270 300 300 356C312 380 350 384 372 368',
];

export function drawFood(random: Random): Drawing {
  return drawPlate(
    [
      drawNoodleNest(random, 'pasta'),
      LOOSE_STRANDS.map((strand) =>
        drawSolid(createTube(strand, 12), 'pasta', { depth: 4.5, shadow: 0.9 }),
      ),
      drawSolid(transformPath(FORK, { x: 286, y: 196, rotate: 42 }), 'steel', {
        depth: 6,
        gloss: 0.8,
      }),
      mapRange(3, (index) =>
        drawSolid(
          createTube(
            transformPath('M-38 -6Q0 16 38 -6', {
              x: 300 - index * 8,
              y: 180 + index * 9,
              rotate: 38,
            }),
            12,
          ),
          'pasta',
          { depth: 4.5, shadow: 0.8 },
        ),
      ),
    ],
    'blue',
  );
}
