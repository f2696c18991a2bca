import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createScallop } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { transformDrawing } from '../shapes/transformDrawing';
import { drawVeinedLeaf } from '../shapes/veinedLeaf';

const CURD: Shades = ['#FFFFFA', '#FFF7E0', '#D8BE88'];
const FLORET_CENTERS: Point[] = [
  [256, 122],
  [176, 152],
  [338, 154],
  [128, 226],
  [386, 228],
  [220, 200],
  [304, 208],
  [176, 286],
  [340, 288],
  [258, 286],
];

export function drawFood(random: Random): Drawing {
  const drawLeaf = (transform: Transform): Drawing =>
    transformDrawing(
      drawVeinedLeaf(
        createScallop(random, 0, -100, 62, 102, { count: 13, jitter: 0.04, bulge: 0.25 }),
        'leaf',
        '#DDF2B0',
        26,
      ),
      transform,
    );
  const drawFloret = ([x, y]: Point): Drawing => {
    const buds = createDotPattern(scatterPoints(random, x, y, 70, 62, 19), 8);
    return drawSolid(createScallop(random, x, y, 64, 56, { count: 11, bulge: 0.36 }), CURD, {
      depth: 20,
      shadow: 0.6,
      marks: [
        drawPatch(transformPath(buds, { x: 2, y: 3 }), '#D8BE88', 0.45, 1),
        drawPatch(buds, '#FFFDF4', 0.9, 0.6),
      ],
    });
  };
  return [
    drawGroundShadow(256, 444, 150),
    drawLeaf({ x: 178, y: 340, rotate: -32, scale: 1.16 }),
    drawLeaf({ x: 334, y: 340, rotate: 32, scale: 1.16 }),
    drawSolid(createEllipse(256, 330, 140, 112), 'leaf'),
    FLORET_CENTERS.map(drawFloret),
    drawLeaf({ x: 250, y: 436, rotate: -60, scale: 1.12 }),
    drawLeaf({ x: 256, y: 438, rotate: 60, scale: 1.12 }),
  ];
}
