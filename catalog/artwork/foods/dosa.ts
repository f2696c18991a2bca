import { drawPatch, drawSolid, drawStroke, scaleDrawing, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path } from '../kit/geometry';
import type { Material, Shades } from '../kit/materials';
import { createEllipse, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate, drawRamekin } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';

const CREPE: Shades = ['#FBD88E', '#E8A646', '#B0621E'];
const ROLL = 'M-200 -64L216 -42C236 -36 236 36 216 42L-200 64Z';

function drawSideDish(material: Material, x: number, y: number): Drawing {
  return scaleDrawing(
    drawRamekin(
      'steel',
      drawSolid(createEllipse(256, 214, 178, 80), material, { texture: 'soft', gloss: 0.4 }),
    ),
    { x, y, scale: 0.3 },
  );
}

export function drawFood(random: Random): Drawing {
  const transformLocal = (path: Path): Path =>
    transformPath(path, { x: 256, y: 212, rotate: -15, scale: 0.97 });
  const rings = mapRange(5, (index) =>
    roughenPath(random, createEllipse(10, -6, 30 + index * 38, 16 + index * 20), 2.5),
  ).join('');
  return drawPlate(
    [
      drawSolid(createEllipse(256, 264, 196, 126), 'leaf', {
        depth: 4,
        shadow: 0.3,
        marks: drawStroke(
          mapRange(16, (index) => transformPath('M0 130L40 400', { x: 40 + index * 26 })).join(''),
          '#A8DC78',
          2,
          0.5,
        ),
      }),
      drawSolid(transformLocal(ROLL), CREPE, {
        depth: 22,
        texture: 'baked',
        shadow: 0.7,
        marks: [
          drawPatch(transformLocal(createEllipse(10, -4, 150, 38)), '#B85C14', 0.65, 14),
          drawStroke(transformLocal(rings), '#FFE9B0', 5, 0.5, 1.5),
          drawPatch(
            transformLocal(createFlecks(random, { radiusX: 210, radiusY: 52 }, 17, 2.6)),
            '#FFF0C4',
            0.7,
          ),
        ],
      }),
      drawSolid(transformLocal(roughenPath(random, createEllipse(-200, 0, 30, 64), 1.2)), 'dough', {
        depth: 4,
        shadow: 0,
        marks: [
          drawPatch(transformLocal(createEllipse(-199, 0, 23, 56)), '#8E4A18'),
          drawPatch(transformLocal(createEllipse(-204, 16, 19, 40)), '#E8C078', 0.9, 4),
        ],
      }),
      drawSideDish('carrot', 358, 312),
      drawSideDish('white', 238, 344),
    ],
    'steel',
  );
}
