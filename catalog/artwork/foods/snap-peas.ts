import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { createEllipse, createTube } from '../kit/paths';
import { createDotPattern } from '../shapes/dotPattern';
import { drawHighlight } from '../shapes/highlight';
import { transformDrawing } from '../shapes/transformDrawing';

const POD = 'M-196 -24C-110 -40 80 -16 204 -56C190 40 90 76 -10 76C-110 76 -180 40 -196 -24Z';
const OPENING = 'M-180 -18C-100 -30 80 -8 190 -44C150 30 70 46 -10 46C-90 46 -150 26 -180 -18Z';
const PEA_CENTERS: Point[] = [
  [-126, -2],
  [122, -6],
  [-68, 6],
  [62, 6],
  [-4, 10],
];

export function drawFood(): Drawing {
  const calyx = [
    drawSolid(createTube('M-194 -22Q-222 -34 -218 -62', 13, 9), 'leaf', { depth: 5 }),
    drawSolid('M-204 -30L-158 -50L-174 -22L-146 -2L-180 0L-180 30Q-208 4 -204 -30Z', 'leaf', {
      depth: 6,
    }),
  ];
  const closedPod = drawSolid(POD, 'pea', {
    depth: 24,
    gloss: 0.45,
    marks: [
      drawPatch(transformPath(createDotPattern(PEA_CENTERS, 20), { y: 12 }), '#D6F28C', 0.6, 8),
      drawStroke('M-186 -16C-100 -28 80 -4 196 -46', '#35842B', 3, 0.5),
    ],
  });
  const openPod = [
    drawSolid(POD, 'pea', {
      depth: 14,
      shadow: 0.6,
      marks: [drawPatch(OPENING, '#2A7430'), drawStroke(OPENING, '#DDF4A0', 5, 0.9)],
    }),
    PEA_CENTERS.map(([x, y]) =>
      drawSolid(createEllipse(x, y, 35 - Math.abs(x) / 20), 'lime', {
        depth: 14,
        shadow: 0.7,
        shadowColor: '#1A5F35',
        marks: drawHighlight(x - 8, y - 12, 9),
      }),
    ),
  ];
  return [
    drawGroundShadow(276, 408, 170, 26, -6),
    transformDrawing([closedPod, calyx], { x: 256, y: 200, rotate: -30, scale: 1.04 }),
    transformDrawing([openPod, calyx], { x: 278, y: 330, rotate: -8, scale: 1.06 }),
  ];
}
