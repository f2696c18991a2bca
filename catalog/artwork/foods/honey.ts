import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { mapRange, transformPath, transformPoint, type Point } from '../kit/geometry';
import { drawLabelPicture } from '../kit/packages';
import { createEllipse, createRectangle, createRoundedPolygon, createTube } from '../kit/paths';

const POT =
  'M136 168L344 168C344 206 410 226 410 326C410 430 350 472 240 472C130 472 70 430 70 326C70 226 136 206 136 168Z';
const DRIP =
  'M132 160Q220 190 304 178C310 214 286 206 284 226C282 246 256 246 256 226C252 204 204 202 200 228L200 240C198 266 166 266 166 240C168 200 126 206 132 160Z';
const CELL = createRoundedPolygon(
  mapRange(6, (index) => transformPoint([0, -112], { rotate: index * 60 })),
  12,
);
const CELL_CENTERS: Point[] = [
  [256, 140],
  [152, 318],
  [360, 318],
];
const DIPPER_TRANSFORM = { x: 256, y: 128, rotate: -27 };

export function drawFood(): Drawing {
  const honeycomb = CELL_CENTERS.map(([x, y]) =>
    drawSolid(transformPath(CELL, { x, y }), 'honey', { depth: 26, shadow: 0 }),
  );
  const dipperRings = [64, 88, 88, 64].map((height, index) => {
    const ring = transformPath(createRectangle(23, height, 14), { x: 36 - index * 24 });
    return drawSolid(transformPath(ring, DIPPER_TRANSFORM), 'nut', { depth: 7 });
  });
  return [
    drawGroundShadow(240, 456, 156, 24),
    drawSolid(POT, 'honey', {
      depth: 40,
      shadow: 0,
      marks: [
        drawLabelPicture(honeycomb, 240, 354, 84),
        drawStroke('M126 250Q94 300 104 366', '#fff', 13, 0.6, 3),
      ],
    }),
    drawSlab(createEllipse(240, 154, 126, 42), 'glass', 'glass', {
      thickness: 16,
      marks: drawPatch(createEllipse(240, 156, 110, 33), '#F9AE1E'),
    }),
    drawSolid(DRIP, 'honey', { depth: 9, gloss: 0.8, edge: 0.3 }),
    drawSolid(transformPath(createTube('M0 0L214 0', 20, 26), DIPPER_TRANSFORM), 'nut', {
      depth: 8,
    }),
    dipperRings,
  ];
}
