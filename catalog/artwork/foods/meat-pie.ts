import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  scaleDrawing,
  type Drawing,
} from '../kit/drawing';
import { mapRange, transformPath, type Path, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle, createScallop, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';

const GRAVY: Shades = ['#B86E34', '#8A461E', '#54240E'];
const HALF_LID = 'M-150 -30C-140 -130 140 -130 150 -30Z';
const CROSS_SECTION =
  'M-156 -36Q-150 -48 -130 -44C-80 -78 80 -78 130 -44Q150 -48 156 -36Q158 -22 144 -16L122 60Q118 72 104 72L-104 72Q-118 72 -122 60L-144 -16Q-158 -22 -156 -36Z';
const FILLING = 'M-124 -22C-70 -56 70 -56 124 -22L104 54L-104 54Z';
const VENT = 'M22 0Q54 -13 88 0Q54 13 22 0Z';
const FOIL_TIN = 'M50 230L462 230L428 336C400 428 112 428 84 336Z';
const WHOLE_LID = 'M78 216C84 72 428 72 434 216C420 320 92 320 78 216Z';

function drawWholePie(random: Random): Drawing {
  const vents = mapRange(4, (index) =>
    transformPath(VENT, { x: 256, y: 186, rotate: 45 + index * 90, scaleY: 0.56 }),
  ).join('');
  const foilCreases = mapRange(
    15,
    (index) => `M${60 + index * 28} 270L${95 + index * 23} 410`,
  ).join('');
  return [
    drawGroundShadow(256, 384, 196, 42),
    drawSolid(FOIL_TIN, 'steel', {
      depth: 26,
      shadow: 0,
      marks: [
        drawStroke(foilCreases, '#8592A8', 5, 0.5, 1),
        drawStroke(transformPath(foilCreases, { x: 6 }), '#fff', 4, 0.7, 1),
      ],
    }),
    drawSlab(
      createScallop(random, 256, 218, 214, 104, { count: 26, jitter: 0, bulge: 0.36 }),
      'golden',
      'golden',
      { thickness: 18, depth: 10, texture: 'baked' },
    ),
    drawSolid(WHOLE_LID, 'golden', {
      depth: 24,
      gloss: 0.35,
      texture: 'baked',
      edge: 0.4,
      marks: [
        drawPatch(createEllipse(250, 180, 116, 50), '#D27A1E', 0.5, 16),
        drawStroke(vents, '#FFE5A3', 7, 0.8, 1),
        drawPatch(vents, '#6A2E12'),
      ],
    }),
  ];
}

export function drawFood(random: Random): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, { x: 326, y: 366, rotate: -4 });
  const drawChunk = ([x, y]: Point): Drawing =>
    drawSolid(
      transformLocal(
        roughenPath(
          random,
          transformPath(createRectangle(38, 30, 9), { x, y, rotate: random(-40, 40) }),
        ),
      ),
      'beef',
      { depth: 8, texture: 'crumb', shadow: 0.8 },
    );
  const drawVegetable = ([x, y]: Point, index: number): Drawing =>
    drawSolid(
      transformLocal(transformPath(createRectangle(20, 18, 8), { x, y })),
      index % 2 === 0 ? 'carrot' : 'pea',
      { depth: 5 },
    );
  return [
    scaleDrawing(drawWholePie(random), { x: 222, y: 196, scale: 0.86 }),
    drawGroundShadow(326, 436, 140, 18, -4),
    drawSolid(transformLocal(HALF_LID), 'golden', { texture: 'baked', gloss: 0.3, edge: 1 }),
    drawSolid(transformLocal(CROSS_SECTION), 'dough', {
      depth: 6,
      texture: 'baked',
      marks: drawStroke(transformLocal(CROSS_SECTION), '#D88A30', 9, 0.9, 1.5),
    }),
    drawSolid(transformLocal(roughenPath(random, FILLING, 1.5, 12)), GRAVY, {
      depth: 7,
      texture: 'soft',
      shadow: 0,
    }),
    scatterPoints(random, 0, 4, 96, 34, 33).map(drawChunk),
    scatterPoints(random, 0, 4, 100, 36, 48).map(drawVegetable),
  ];
}
