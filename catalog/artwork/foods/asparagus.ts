import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { transformDrawing } from '../shapes/transformDrawing';

const TIP: Shades = ['#A6D466', '#5C9E3E', '#4A4E5C'];
const BUD_OFFSETS: Point[] = [
  [0, -214],
  [-10, -198],
  [10, -198],
  [0, -186],
  [-14, -174],
  [14, -174],
  [0, -160],
  [-13, -146],
  [13, -146],
];
const PLACEMENTS: Transform[] = [
  { x: 172, y: 216, rotate: 28, scale: 0.9 },
  { x: 326, y: 330, rotate: 44, scale: 0.9 },
  { x: 212, y: 236, rotate: 32, scale: 0.98 },
  { x: 294, y: 296, rotate: 40, scale: 0.98 },
  { x: 254, y: 262, rotate: 36, scale: 1.04 },
];

export function drawFood(): Drawing {
  const scales =
    'M-18 -84L-6 -112L4 -82ZM0 -20L11 -50L20 -22ZM-20 44L-9 14L2 46ZM0 112L12 82L22 110Z';
  const spear = [
    drawSolid('M-17 -160L17 -160L24 200L-24 200Z', 'pea', {
      depth: 13,
      shadow: 0.6,
      marks: [
        drawPatch(createEllipse(0, 204, 50, 70), '#F0F4C4', 0.85, 22),
        drawPatch(scales, '#5E6E50', 0.75),
      ],
    }),
    drawSolid(createEllipse(0, 200, 24, 12), 'cream', { depth: 3, shadow: 0 }),
    BUD_OFFSETS.map(([x, y]) =>
      drawSolid(
        transformPath('M0 -26C18 -8 18 18 0 20C-18 18 -18 -8 0 -26Z', { x, y, rotate: x }),
        TIP,
        { depth: 6, shadow: 0.35 },
      ),
    ),
  ];
  return [
    drawGroundShadow(220, 430, 140, 36, -6),
    PLACEMENTS.map((placement) => transformDrawing(spear, placement)),
  ];
}
