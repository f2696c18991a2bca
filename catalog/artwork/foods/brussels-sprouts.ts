import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle } from '../kit/paths';
import { drawPlate } from '../kit/vessels';
import { transformDrawing } from '../shapes/transformDrawing';

const OUTER_LEAF: Shades = ['#A8DC62', '#62B03A', '#2A7432'];
const PLACEMENTS: Transform[] = [
  { x: 190, y: 150, rotate: -24 },
  { x: 340, y: 160, rotate: 26 },
  { x: 108, y: 272, rotate: 30 },
  { x: 406, y: 284, rotate: -30 },
  { x: 256, y: 306, rotate: 6 },
];

export function drawFood(): Drawing {
  const drawLeaf = (outline: Path, veins: Path): Drawing =>
    drawSolid(outline, OUTER_LEAF, {
      depth: 14,
      shadow: 0.6,
      marks: drawStroke(veins, '#DDF4A8', 3, 0.65),
    });
  const sprout = [
    drawSolid(transformPath(createRectangle(40, 30, 10), { y: 90 }), 'stalk', { depth: 8 }),
    drawSolid(createEllipse(0, 0, 88, 90), 'lime', { depth: 22, shadow: 0.6 }),
    drawSolid('M-50 -76C0 -70 50 -30 60 30L0 80L-86 20C-94 -20 -80 -56 -50 -76Z', 'pea', {
      depth: 12,
      marks: drawStroke('M0 40Q-14 -20 -46 -60M-12 -6L6 -30M-22 -22L-60 -28', '#F4FCD6', 3, 0.7),
    }),
    drawLeaf(
      'M-20 88C-14 20 24 -36 74 -54C112 10 82 102 -20 88Z',
      'M6 86Q56 40 70 -34M38 54Q28 20 36 -6M52 26Q74 16 82 -4',
    ),
    drawLeaf(
      'M44 80C20 26 -36 -14 -91 -10C-94 66 -26 110 44 80Z',
      'M14 86Q-44 56 -78 4M-20 66Q-22 40 -34 20M-36 54Q-54 56 -68 46',
    ),
  ];
  return drawPlate(
    PLACEMENTS.map((placement) => transformDrawing(sprout, { ...placement, scale: 0.8 })),
    'lilac',
  );
}
