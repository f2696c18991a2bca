import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Point, type Transform } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createEllipse, createRectangle, createScallop, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createFlecks } from '../shapes/flecks';

const WRAP = 'M-98 -110L98 -110L100 96C100 176 -100 176 -100 96Z';
const FOLDS = 'M-98 -30Q-30 70 98 84M-92 122Q-40 104 0 56';

function drawFilling(random: Random, transform: Transform): Drawing {
  const drawPieces = (centers: Point[], outline: Path, material: Material): Drawing =>
    centers.map(([x, y]) =>
      drawSolid(
        transformPath(transformPath(outline, { x, y, rotate: random(0, 180) }), transform),
        material,
        { depth: 5, gloss: 0.3 },
      ),
    );
  return [
    drawSolid(transformPath(createEllipse(0, -110, 86, 64), transform), 'caramel', {
      depth: 6,
      texture: 'crumb',
      shadow: 0,
    }),
    drawPieces(scatterPoints(random, -42, -126, 32, 32, 10), createRectangle(23, 11, 8), 'white'),
    drawPieces(
      scatterPoints(random, 22, -148, 40, 14, 14),
      createScallop(random, 0, 0, 17, 11),
      'pea',
    ),
    drawPieces(
      scatterPoints(random, -24, -76, 42, 17, 16),
      createScallop(random, 0, 0, 16, 13, { count: 6 }),
      'beef',
    ),
    drawPieces(scatterPoints(random, 50, -98, 22, 28, 17), createEllipse(0, 0, 17, 11), 'syrup'),
    drawPieces(scatterPoints(random, 4, -108, 16, 16, 10), createRectangle(36, 10, 4), 'cheddar'),
    drawPieces(scatterPoints(random, 26, -124, 44, 10, 28), createRectangle(22, 20, 6), 'red'),
  ];
}

export function drawFood(random: Random): Drawing {
  const drawHalf = (transform: Transform): Drawing => {
    const transformLocal = (path: Path): Path => transformPath(path, transform);
    return [
      drawSolid(transformLocal(WRAP), 'tortilla', {
        depth: 30,
        texture: 'baked',
        shadow: 0.7,
        edge: 0.9,
        marks: [
          drawPatch(
            transformLocal(createFlecks(random, { y: 44, radiusX: 90, radiusY: 104 }, 42, 11)),
            '#C8843A',
            0.5,
            3,
          ),
          drawStroke(transformLocal(FOLDS), '#B8843E', 9, 0.5, 3),
          drawStroke(transformLocal(transformPath(FOLDS, { y: -5 })), '#FFFBEA', 4, 0.9),
        ],
      }),
      drawSolid(
        transformLocal(roughenPath(random, createEllipse(0, -110, 99, 76), 1.5, 14)),
        'tortilla',
        { depth: 6, shadow: 0.3, edge: 0.9 },
      ),
      drawFilling(random, transform),
    ];
  };
  return [
    drawGroundShadow(232, 424, 170, 32, 8),
    drawHalf({ x: 176, y: 252, rotate: -12, scale: 1.04 }),
    drawHalf({ x: 316, y: 298, rotate: 42, scale: 0.98 }),
  ];
}
