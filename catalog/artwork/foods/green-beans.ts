import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createTube, samplePath } from '../kit/paths';
import { drawPlate } from '../kit/vessels';
import { createDotPattern } from '../shapes/dotPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#B6E474', '#6CBC40', '#2C7A32'];
const CENTERLINE = 'M-158 12C-70 -30 40 -12 160 4';
const PLACEMENTS: Transform[] = [
  { x: 232, y: 160, rotate: -14, scale: 0.9 },
  { x: 250, y: 200, rotate: -16 },
  { x: 254, y: 234, rotate: 168 },
  { x: 268, y: 308, rotate: -14 },
  { x: 290, y: 322, rotate: 166, scale: 0.92 },
  { x: 246, y: 226, rotate: -34 },
  { x: 266, y: 266, rotate: 8 },
];

export function drawFood(): Drawing {
  const bean = [
    drawSolid(createTube('M164 4Q184 6 198 0', 16, 4), SKIN, { depth: 6 }),
    drawSolid(createTube('M-164 14L-186 22', 14, 8), 'stalk', { depth: 5 }),
    drawSolid(createTube(CENTERLINE, 32, 30), SKIN, {
      depth: 13,
      shadow: 0.65,
      marks: [
        drawPatch(createDotPattern(samplePath(CENTERLINE, 44), 13, 8), '#D8F4A0', 0.6, 4),
        drawStroke('M-160 17C-70 -25 40 -7 166 8', '#246E32', 2, 0.4),
        drawStroke('M-126 -7C-60 -26 10 -20 70 -14', '#E6F8BC', 4, 0.5, 1.5),
      ],
    }),
  ];
  return drawPlate(PLACEMENTS.map((placement) => transformDrawing(bean, placement)));
}
