import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';

const KERNEL: Shades = ['#D2E67A', '#98BE3E', '#568426'];
const LEFT_SHELL = 'M-32 -98C-44 -40 -34 30 4 100C-50 104 -80 56 -80 0C-80 -50 -58 -92 -32 -98Z';
const RIGHT_SHELL = 'M32 -98C60 -90 82 -46 80 4C78 62 46 106 -6 100C10 50 50 -20 32 -98Z';

function drawPistachio(transform: Transform): Drawing {
  return [
    drawSolid(transformPath(createEllipse(0, 4, 66, 88), transform), 'wheat', { shadow: 0.6 }),
    drawSolid(transformPath(createEllipse(0, -14, 50, 86), transform), KERNEL, {
      depth: 16,
      texture: 'soft',
      marks: drawPatch(
        transformPath('M-40 6Q-10 0 0 26Q20 22 40 36L0 96Z', transform),
        '#94485A',
        0.75,
        5,
      ),
    }),
    [LEFT_SHELL, RIGHT_SHELL].map((shell) =>
      drawSolid(transformPath(shell, transform), 'tortilla', {
        depth: 18,
        shadow: 0.6,
        shadowColor: '#6E5426',
      }),
    ),
  ];
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 432, 180, 28),
    drawPistachio({ x: 144, y: 200, rotate: -28, scale: 1.15 }),
    drawPistachio({ x: 366, y: 196, rotate: 26, scale: 1.15 }),
    drawPistachio({ x: 258, y: 332, rotate: 48, scale: 1.25 }),
  ];
}
