import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';

const BEAR =
  'M-22 -104Q0 -110 22 -104C34 -136 76 -116 54 -84C64 -62 58 -42 46 -32C84 -34 88 14 56 16Q62 36 58 54C92 70 76 124 38 116Q18 114 12 98L-12 98Q-18 114 -38 116C-76 124 -92 70 -58 54Q-62 36 -56 16C-88 14 -84 -34 -46 -32C-58 -42 -64 -62 -54 -84C-76 -116 -34 -136 -22 -104Z';
const RAISED_PARTS = [
  createEllipse(0, 30, 36, 44),
  createEllipse(-52, -8, 22, 20),
  createEllipse(52, -8, 22, 20),
  createEllipse(-44, 86, 27),
  createEllipse(44, 86, 27),
  createEllipse(0, -52, 22, 17),
];
const EYES_AND_NOSE =
  createEllipse(-21, -76, 5) + createEllipse(21, -76, 5) + createEllipse(0, -57, 7, 5);

function drawBear(material: Material, transform: Transform): Drawing {
  const [, , shade] = getShades(material);
  return [
    drawSolid(transformPath(BEAR, transform), material, { depth: 20, gloss: 0.7 }),
    RAISED_PARTS.map((part) =>
      drawSolid(transformPath(part, transform), material, {
        depth: 11,
        gloss: 0.7,
        edge: 0.1,
        shadow: 0.3,
      }),
    ),
    drawPatch(transformPath(EYES_AND_NOSE, transform), shade, 0.75, 1),
  ];
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 370, 200, 26),
    drawGroundShadow(256, 448, 110),
    drawBear('green', { x: 126, y: 214, rotate: -12, scale: 1.15 }),
    drawBear('honey', { x: 386, y: 214, rotate: 12, scale: 1.15 }),
    drawBear('red', { x: 256, y: 298, scale: 1.32 }),
  ];
}
