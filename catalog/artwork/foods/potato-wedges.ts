import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createSpots } from '../shapes/browning';

const SKIN_SIDE = 'M-120 -8Q0 -40 120 -8C96 76 -96 76 -120 -8Z';
const NEAR_FACE = 'M-118 -10Q0 -26 118 -10C84 56 -84 56 -118 -10Z';
const FAR_FACE = 'M-118 -10Q0 -70 118 -10Q0 0 -118 -10Z';

export function drawFood(random: Random): Drawing {
  const drawWedge = (transform: Transform): Drawing => [
    drawSolid(transformPath(SKIN_SIDE, transform), ['#CE8844', '#A8602A', '#6E3614'], {
      depth: 9,
      texture: 'crumb',
      shadow: 0.6,
    }),
    drawSolid(transformPath(FAR_FACE, transform), 'breading', {
      depth: 4,
      texture: 'baked',
      shadow: 0,
    }),
    drawSolid(transformPath(NEAR_FACE, transform), 'fry', {
      depth: 4,
      texture: 'baked',
      shadow: 0,
      marks: [
        drawStroke(transformPath(NEAR_FACE, transform), '#D9821F', 14, 0.6, 5),
        drawPatch(
          createSpots(random, transform, { radiusX: 96, radiusY: 36, spacing: 46, size: 18 }),
          '#D9821F',
          0.45,
          6,
        ),
        drawPatch(
          createSpots(random, transform, { radiusX: 100, radiusY: 40, spacing: 18, size: 2.2 }),
          '#9C4E10',
          0.6,
        ),
      ],
    }),
  ];
  return drawPlate([
    drawWedge({ x: 180, y: 160, rotate: -22 }),
    drawWedge({ x: 346, y: 172, rotate: 26 }),
    drawWedge({ x: 240, y: 226, rotate: -10 }),
    drawWedge({ x: 156, y: 292, rotate: 24, scale: 1.04 }),
    drawWedge({ x: 340, y: 300, rotate: -24, scale: 1.08 }),
  ]);
}
