import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle, createScallop, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

const HUSK: Shades = ['#FFF2C0', '#EED488', '#BC9440'];
const MASA: Shades = ['#FFD98A', '#F2B452', '#C4782A'];
const OPEN_HUSK =
  'M-206 0L-176 -18L-190 -40C-100 -92 90 -92 176 -50L164 -26L200 -8L170 14L184 44C90 92 -100 88 -186 42L-174 20Z';
const WRAPPED_HUSK =
  'M-190 -34L-134 -18C-116 -56 -90 -56 0 -56C90 -56 116 -56 134 -18L190 -38L180 -12L196 2L180 14L188 38L134 18C116 56 90 56 0 56C-90 56 -116 56 -134 18L-188 38L-180 14L-196 0L-180 -12Z';
const FIBERS = [-2, -1, 0, 1, 2]
  .map(
    (row) =>
      `M-190 ${row * 15}L-134 ${row * 6}C-100 ${row * 26} 100 ${row * 26} 134 ${row * 6}L190 ${row * 15}`,
  )
  .join('');
const HUSK_IMPRINT = 'M-70 -28L116 -28M-60 -10L126 -10M-60 8L126 8M-64 26L120 26';
const PORK_FILLING: Shades = ['#D8683A', '#AC3E1E', '#6E2212'];

function drawWrappedTamale(transform: Transform): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, transform);
  return [
    drawSolid(transformLocal(WRAPPED_HUSK), HUSK, {
      depth: 20,
      shadow: 0.7,
      marks: [
        drawStroke(transformLocal(FIBERS), '#BC9440', 2.5, 0.6),
        drawStroke(transformLocal(transformPath(FIBERS, { y: 5 })), '#FFF9DC', 2.5, 0.7),
      ],
    }),
    [-134, 134].map((x) =>
      drawSolid(transformLocal(transformPath(createRectangle(16, 48, 8), { x })), 'wheat', {
        depth: 5,
      }),
    ),
  ];
}

export function drawFood(random: Random): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, { x: 278, y: 296, rotate: -16 });
  const cutFace = transformLocal(createEllipse(-104, 4, 38, 50));
  return drawPlate(
    [
      drawWrappedTamale({ x: 234, y: 172, rotate: -16 }),
      drawSolid(transformLocal(OPEN_HUSK), HUSK, {
        depth: 8,
        shadow: 0.6,
        marks: drawStroke(
          transformLocal(transformPath(FIBERS, { scale: 1.5, scaleY: 1.1 })),
          '#BC9440',
          2.5,
          0.6,
        ),
      }),
      drawSolid(
        transformLocal(
          roughenPath(random, transformPath(createRectangle(256, 100, 38), { x: 8, y: 2 }), 1.2),
        ),
        MASA,
        {
          depth: 20,
          texture: 'baked',
          shadow: 0.7,
          marks: drawStroke(transformLocal(HUSK_IMPRINT), '#C4782A', 3.5, 0.45, 1),
        },
      ),
      drawSolid(cutFace, 'dough', { depth: 5, texture: 'crumb', shadow: 0 }),
      drawSolid(
        transformLocal(createScallop(random, -104, 4, 20, 28, { count: 8, jitter: 0.15 })),
        PORK_FILLING,
        { depth: 6, texture: 'crumb' },
      ),
    ],
    'teal',
  );
}
