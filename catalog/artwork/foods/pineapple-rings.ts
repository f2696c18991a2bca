import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createScallop, extrudePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { transformDrawing } from '../shapes/transformDrawing';

const FLESH: Shades = ['#FFF7A6', '#FFE04A', '#E5A516'];
const RING_CENTERS: Point[] = [
  [262, 164],
  [158, 244],
  [326, 272],
];
const RING_SCALE_Y = 0.74;
const THICKNESS = 22;

export function drawFood(random: Random): Drawing {
  // The hole is mirrored so that its winding is opposite to that of the outline.
  const hole = transformPath(createEllipse(0, 0, 46), { scaleY: -RING_SCALE_Y });
  const outline = transformPath(
    createScallop(random, 0, 0, 124, 124, { count: 22, jitter: 0.012, bulge: 0.1 }),
    { scaleY: RING_SCALE_Y },
  );
  const createFibers = (count: number): Path =>
    mapRange(count, (index) =>
      transformPath(`M${random(48, 66)} 0L${random(96, 122)} 0`, {
        rotate: (index * 360) / count + random(-3, 3),
        scaleY: RING_SCALE_Y,
      }),
    ).join('');
  const opening = 'M-42 11C-26 42 26 42 42 11C26 -20 -26 -20 -42 11Z';
  const ring = [
    drawSolid(extrudePath(outline, 0, THICKNESS) + opening, 'cheddar', { depth: 9, shadow: 0.6 }),
    drawSolid(outline + hole, FLESH, {
      depth: 5,
      gloss: 0.6,
      shadow: 0,
      marks: [
        drawStroke(createFibers(26), '#EDB41C', 3.5, 0.65, 0.7),
        drawStroke(createFibers(31), '#FFFBD2', 3, 0.8, 0.7),
      ],
    }),
  ];
  return drawPlate(
    RING_CENTERS.map(([x, y]) => transformDrawing(ring, { x, y })),
    'lilac',
  );
}
