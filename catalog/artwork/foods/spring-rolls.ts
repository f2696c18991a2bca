import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { getCyclicItem, transformPath, type Path, type Transform } from '../kit/geometry';
import type { Material, Shades } from '../kit/materials';
import { createEllipse, createRectangle } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks, drawFriedBumps } from '../shapes/flecks';

const FRIED_WRAPPER: Shades = ['#FDD884', '#EBA63E', '#B2601A'];
const VEGETABLES: Material[] = ['stalk', 'carrot', 'cream', 'leaf', 'carrot'];

export function drawFood(random: Random): Drawing {
  const drawWrapper = (length: number, transform: Transform): Drawing => {
    const transformLocal = (path: Path): Path => transformPath(path, transform);
    const blisters = transformLocal(
      createFlecks(random, { radiusX: length / 2, radiusY: 40 }, 19, 4.5),
    );
    return drawSolid(transformLocal(createRectangle(length, 86, 34)), FRIED_WRAPPER, {
      depth: 22,
      gloss: 0.4,
      texture: 'baked',
      shadow: 0.7,
      marks: [
        drawFriedBumps(blisters),
        drawStroke(transformLocal('M-60 -42L24 12L70 -42'), '#A85616', 5, 0.55, 1.5),
      ],
    });
  };
  const drawCutRoll = (transform: Transform): Drawing => {
    const transformLocal = (path: Path): Path => transformPath(path, transform);
    return [
      drawWrapper(170, transform),
      drawSolid(transformLocal(createEllipse(-62, 0, 36, 43)), 'dough', {
        depth: 4,
        shadow: 0.3,
        edge: 1,
        marks: drawPatch(transformLocal(createEllipse(-62, 0, 29, 36)), '#9C7A34'),
      }),
      scatterPoints(random, -62, 0, 19, 26, 11).map(([x, y], index) =>
        drawSolid(
          transformLocal(
            transformPath(createRectangle(23, 10, 4), { x, y, rotate: random(0, 180) }),
          ),
          getCyclicItem(VEGETABLES, index),
          { depth: 3 },
        ),
      ),
    ];
  };
  return drawPlate(
    [
      drawWrapper(290, { x: 222, y: 166, rotate: -16 }),
      drawWrapper(310, { x: 252, y: 238, rotate: -16 }),
      drawCutRoll({ x: 216, y: 316, rotate: -38 }),
      drawCutRoll({ x: 350, y: 308, rotate: -38 }),
    ],
    'lilac',
  );
}
