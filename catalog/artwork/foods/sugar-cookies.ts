import { drawGroundShadow, drawSlab, drawSolid, type Drawing } from '../kit/drawing';
import {
  mapRange,
  transformPath,
  transformPoint,
  type Path,
  type Transform,
} from '../kit/geometry';
import { type Material } from '../kit/materials';
import { createRoundedPolygon, createScallop } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { drawSugarStrands } from '../shapes/sugarStrands';

const HEART =
  'M0 -56C30 -120 122 -96 116 -22C112 32 48 78 8 108Q0 114 -8 108C-48 78 -112 32 -116 -22C-122 -96 -30 -120 0 -56Z';
const STAR = createRoundedPolygon(
  mapRange(10, (index) =>
    transformPoint([0, index % 2 === 0 ? -142 : -74], { rotate: index * 36 }),
  ),
  24,
);

export function drawFood(random: Random): Drawing {
  const drawCookie = (outline: Path, icing: Material, transform: Transform): Drawing => {
    const strandPoints = scatterPoints(random, 0, 0, 58, 50, 30).map((point) =>
      transformPoint(point, transform),
    );
    return [
      drawSlab(transformPath(outline, transform), 'dough', 'golden', {
        thickness: 18,
        offsetX: 4,
        texture: 'baked',
      }),
      drawSolid(transformPath(transformPath(outline, { scale: 0.82 }), transform), icing, {
        depth: 8,
        gloss: 0.5,
        marks: drawSugarStrands(random, strandPoints, 7),
      }),
    ];
  };
  return [
    drawGroundShadow(256, 456, 130),
    drawCookie(
      createScallop(random, 0, 0, 98, 98, { count: 10, jitter: 0, bulge: 0.32 }),
      'water',
      { x: 372, y: 184 },
    ),
    drawCookie(STAR, 'butter', { x: 156, y: 172, rotate: -14 }),
    drawCookie(HEART, 'candyPink', { x: 254, y: 330, rotate: 6, scale: 1.08 }),
  ];
}
