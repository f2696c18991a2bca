import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import {
  createBlob,
  createEllipse,
  createRectangle,
  createTube,
  extrudePath,
  roughenPath,
} from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

const PILLOW =
  'M-74 -50Q0 -62 74 -50Q82 -48 80 -38Q76 0 80 38Q82 50 72 50Q0 66 -72 50Q-82 50 -80 38Q-76 0 -80 -38Q-82 -48 -74 -50Z';
const SEAMS = 'M-62 -44Q-68 0 -62 46M62 -44Q68 0 62 46';
const PEPPERONI: Shades = ['#DC5A44', '#B02A20', '#781612'];
const PEPPERONI_CENTERS: Point[] = [
  [-38, 2],
  [4, -14],
  [34, 12],
  [-8, 22],
];
const CHEESE_STRANDS = [
  'M-48 -16Q-24 -22 -16 -2Q-8 12 14 6',
  'M22 -20Q42 -22 52 -4',
  'M-44 22Q-32 30 -24 22',
];

export function drawFood(random: Random): Drawing {
  const drawRoll = (x: number, y: number, rotate: number): Drawing => {
    const transformLocal = (path: Path): Path =>
      transformPath(path, { x, y, rotate, scaleY: 0.86, scale: 0.88 });
    return drawSolid(extrudePath(transformLocal(PILLOW), 0, 10), 'cracker', {
      depth: 24,
      texture: 'baked',
      shadow: 0.75,
      edge: 0.9,
      marks: [
        drawPatch(transformLocal(createBlob(random, 0, 0, 48, 30)), '#E8802A', 0.55, 9),
        drawStroke(transformLocal(SEAMS), '#B86C22', 4, 0.5, 1.5),
        drawPatch(transformLocal(createBlob(random, 66, 24, 18, 20)), '#E0501E', 0.6, 5),
      ],
    });
  };
  const transformLocal = (path: Path): Path =>
    transformPath(path, { x: 252, y: 338, rotate: -6, scale: 1.1 });
  const cutFace = transformLocal(roughenPath(random, createRectangle(146, 88, 34), 2));
  return drawPlate([
    drawRoll(184, 156, -16),
    drawRoll(334, 158, 16),
    drawRoll(112, 262, -24),
    drawRoll(402, 266, 28),
    drawRoll(256, 222, 4),
    drawSolid(extrudePath(cutFace, 10, -44), 'cracker', {
      texture: 'baked',
      shadow: 0.7,
      edge: 1,
      marks: drawPatch(transformLocal(createEllipse(8, -60, 46, 14)), '#E8802A', 0.55, 7),
    }),
    drawSolid(cutFace, 'dough', { depth: 4, shadow: 0 }),
    drawSolid(transformLocal(roughenPath(random, createRectangle(128, 72, 28), 2)), 'tomato', {
      depth: 8,
      gloss: 0.5,
      texture: 'soft',
    }),
    CHEESE_STRANDS.map((strand) =>
      drawSolid(transformLocal(createTube(strand, 15, 10)), 'mozzarella', { depth: 4, edge: 0.2 }),
    ),
    PEPPERONI_CENTERS.map(([x, y]) =>
      drawSolid(
        transformLocal(transformPath(createRectangle(20, 18, 5), { x, y, rotate: random(0, 90) })),
        PEPPERONI,
        { depth: 4 },
      ),
    ),
  ]);
}
