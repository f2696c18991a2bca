import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createTube } from '../kit/paths';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#A468C8', '#622C8E', '#321456'];
const BODY =
  'M0 -186C52 -186 72 -140 76 -84C80 -20 124 30 124 110C124 186 66 226 0 226C-72 226 -122 180 -118 104C-114 30 -70 -20 -68 -90C-66 -146 -50 -186 0 -186Z';
const CALYX =
  'M0 -204C54 -204 80 -160 88 -100Q58 -112 44 -138Q36 -100 8 -76Q-18 -102 -26 -138Q-46 -108 -80 -100C-74 -160 -52 -204 0 -204Z';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(210, 452, 140),
    transformDrawing(
      [
        drawSolid(BODY, SKIN, {
          depth: 40,
          shadow: 0,
          marks: drawStroke('M-44 -46C-52 0 -84 50 -84 110', '#fff', 16, 0.55, 4),
        }),
        drawSolid(createTube('M2 -194Q0 -228 -18 -250', 32, 24), 'leaf', { depth: 10 }),
        drawSolid(CALYX, 'leaf', {
          depth: 14,
          shadowColor: '#321456',
          marks: drawStroke(
            'M2 -190L8 -104M-18 -186Q-46 -160 -62 -120M24 -186Q54 -160 70 -120',
            '#A6DC74',
            3,
            0.5,
            1,
          ),
        }),
      ],
      { x: 264, y: 252, rotate: 40, scale: 1.04 },
    ),
  ];
}
