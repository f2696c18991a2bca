import { drawGroundShadow, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import { createRectangle, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';

function drawPatty(random: Random, transform: Transform): Drawing {
  const top = transformPath(createRectangle(196, 320, 84), transform);
  const createShreds = (): Path =>
    scatterPoints(random, 0, 0, 96, 158, 22)
      .map(([x, y]) =>
        transformPath(transformPath('M-9 0L9 0', { x, y, rotate: random(0, 180) }), transform),
      )
      .join('');
  return drawSlab(top, 'breading', 'breading', {
    thickness: 18,
    offsetX: 10,
    depth: 10,
    shadow: 0.9,
    texture: 'crumb',
    finishPath: (path) => roughenPath(random, path, 3),
    marks: [
      drawStroke(top, '#C4681A', 30, 0.6, 8),
      drawStroke(createShreds(), '#C4701A', 8, 0.4, 1.5),
      drawStroke(createShreds(), '#FFDF86', 9, 0.6, 1),
    ],
  });
}

export function drawFood(random: Random): Drawing {
  const front = { x: 326, y: 254, rotate: 12, scale: 1.06 };
  return [
    drawGroundShadow(256, 440, 190, 28, 6),
    drawPatty(random, { x: 152, y: 228, rotate: -16, scale: 1.06 }),
    drawPatty(random, front),
    drawSolid(
      transformPath(
        'M-112 40Q4 84 122 40L120 176Q120 188 106 188L-98 188Q-110 188 -110 176Z',
        front,
      ),
      'white',
      {
        depth: 16,
        marks: drawStroke(transformPath('M-116 60Q4 104 126 60', front), '#EA3339', 12),
      },
    ),
  ];
}
