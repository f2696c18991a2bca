import { drawPatch, drawSlab, drawStroke, type Drawing } from '../kit/drawing';
import {
  mapRange,
  transformPath,
  transformPoint,
  type Path,
  type Point,
  type Transform,
} from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse, createScallop, createSmoothPath } from '../kit/paths';
import { type Random } from '../kit/random';

type Cracker = { outline: Path; holes: Point[]; material: Material; marks?: Drawing };

/** Creates a square centered on the origin with `toothCount` rounded teeth on each side. */
export function createFlutedSquare(size: number, toothCount: number, toothDepth: number): Path {
  const topSide = mapRange(toothCount * 2, (index): Point => [
    size * (index / (toothCount * 2) - 0.5),
    -size / 2 + (index % 2) * toothDepth,
  ]);
  return createSmoothPath(
    [0, 90, 180, 270].flatMap((rotate) =>
      topSide.map((point) => transformPoint(point, { rotate })),
    ),
  );
}

/** `transform` applies to `outline` and `holes`; `marks` are in canvas coordinates. */
export function drawDockedCracker(
  { outline, holes, material, marks = [] }: Cracker,
  transform: Transform,
): Drawing {
  const [light, , shade] = getShades(material);
  const top = transformPath(outline, transform);
  const createHoles = (radius: number): Path =>
    transformPath(holes.map(([x, y]) => createEllipse(x, y, radius)).join(''), transform);
  return drawSlab(top, material, material, {
    thickness: 14,
    offsetX: 3,
    depth: 7,
    texture: 'baked',
    shadow: 0.7,
    marks: [
      drawStroke(top, shade, 20, 0.25, 7),
      marks,
      drawPatch(createHoles(14), shade, 0.35, 5),
      drawPatch(transformPath(createHoles(6.5), { y: 2.5 }), light),
      drawPatch(createHoles(6), '#96501A'),
    ],
  });
}

export function drawRoundCracker(random: Random, transform: Transform): Drawing {
  return drawDockedCracker(
    {
      outline: createScallop(random, 0, 0, 114, 114, { count: 20, jitter: 0, bulge: 0.26 }),
      holes: [[0, 0], ...mapRange(6, (index) => transformPoint([56, 0], { rotate: index * 60 }))],
      material: 'cracker',
    },
    transform,
  );
}
