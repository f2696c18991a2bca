import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import { extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks, drawFriedBumps } from '../shapes/flecks';

const CURVED_STRIP =
  'M-156 34C-146 4 -100 -8 -64 -26C-24 -50 20 -42 60 -54C110 -66 158 -40 154 -4C150 34 104 34 66 28C20 22 -8 38 -52 34C-96 32 -156 62 -156 34Z';
const WAVY_STRIP =
  'M-158 -22C-140 -42 -100 -18 -62 -24C-20 -30 10 -52 62 -46C112 -42 156 -36 154 2C152 40 100 48 58 40C18 34 -12 50 -62 40C-108 30 -168 4 -158 -22Z';

export function drawFood(random: Random): Drawing {
  const drawTender = (outline: Path, transform: Transform): Drawing => {
    const area = { radiusX: 156, radiusY: 50 };
    return drawSolid(
      roughenPath(random, extrudePath(transformPath(outline, transform), 0, 12), 5, 10),
      'breading',
      {
        depth: 22,
        texture: 'crumb',
        shadow: 0.7,
        shadowColor: '#8A4316',
        marks: [
          drawPatch(
            transformPath(createFlecks(random, area, 50, 20), transform),
            '#C96A16',
            0.4,
            6,
          ),
          drawFriedBumps(transformPath(createFlecks(random, area, 20, 8), transform)),
        ],
      },
    );
  };
  return drawPlate(
    [
      drawTender(CURVED_STRIP, { x: 196, y: 184, rotate: -26, scale: 0.94 }),
      drawTender(WAVY_STRIP, { x: 282, y: 240, rotate: -26, scale: 1.06 }),
      drawTender(CURVED_STRIP, { x: 312, y: 322, rotate: 172, scale: 0.9 }),
    ],
    'teal',
  );
}
