import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, extrudePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';

const WEDGE = 'M-132 -96Q0 -168 132 -96L8 84Q0 94 -8 84Z';
const CHEESE =
  'M-130 -84L130 -84C142 -62 116 -46 106 -30C98 -14 112 16 92 18C78 18 78 10 66 26C54 44 66 76 44 76C28 76 24 112 0 114C-22 112 -26 84 -38 72C-60 76 -58 44 -66 28C-76 12 -98 26 -98 0C-98 -30 -142 -58 -130 -84Z';
const MELTED_CHEDDAR: Shades = ['#FFDE66', '#FFB61E', '#E0740A'];

export function drawFood(random: Random): Drawing {
  const drawWedge = (x: number, y: number, rotate: number): Drawing => {
    const transform = { x, y, rotate, scaleY: 0.86, scale: 0.88 };
    const area = { y: -54, radiusX: 96, radiusY: 90 };
    return [
      drawSolid(extrudePath(transformPath(WEDGE, { ...transform, y: y + 26 }), 0, 7), 'tortilla', {
        depth: 6,
        shadow: 0.7,
        shadowColor: '#A55E1E',
      }),
      drawSolid(transformPath(CHEESE, { ...transform, y: y + 4 }), MELTED_CHEDDAR, {
        depth: 8,
        gloss: 0.7,
      }),
      drawSolid(extrudePath(transformPath(WEDGE, transform), 0, 6), 'tortilla', {
        depth: 7,
        texture: 'baked',
        shadowColor: '#B8560C',
        marks: [
          drawPatch(transformPath(createEllipse(0, -50, 76, 64), transform), '#EDB050', 0.6, 14),
          drawPatch(
            transformPath(createFlecks(random, area, 40, 15), transform),
            '#C8782A',
            0.6,
            3,
          ),
          drawPatch(
            transformPath(createFlecks(random, area, 36, 6), transform),
            '#94481A',
            0.6,
            1.5,
          ),
        ],
      }),
    ];
  };
  return drawPlate(
    [drawWedge(180, 216, -20), drawWedge(346, 238, 22), drawWedge(234, 314, -6)],
    'teal',
  );
}
