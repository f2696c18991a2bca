import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createEllipse, createRectangle, createTube, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';

const SHAVED_ICE: Shades = ['#FFFFFF', '#F2F8FF', '#9A86C0'];

export function drawFood(random: Random): Drawing {
  const crystals = scatterPoints(random, 256, 160, 140, 128, 15).map(([x, y]) =>
    transformPath(createRectangle(random(4, 9), 6, 1), { x, y, rotate: random(0, 90) }),
  );
  return [
    drawGroundShadow(256, 480, 64, 10),
    drawSolid(roughenPath(random, createEllipse(256, 166, 146, 138), 4, 9), SHAVED_ICE, {
      depth: 20,
      texture: 'baked',
      marks: [
        drawPatch('M180 0L330 0L330 320L180 320Z', '#FFD92E'),
        drawPatch('M80 0L240 0Q190 140 206 320L80 320Z', '#F4364C', 1, 7),
        drawPatch('M272 0L430 0L430 320L306 320Q322 140 272 0Z', '#2E9CF2', 1, 7),
        drawPatch(crystals.join(''), '#fff', 0.5),
      ],
    }),
    drawSolid('M108 216Q256 290 404 216L266 480Q256 496 246 480Z', 'milk', {
      depth: 24,
      shadow: 0,
      marks: [
        drawStroke('M130 280Q256 346 382 280', '#74B0E4', 24),
        drawStroke('M160 342Q256 390 352 342', '#F6927A', 14),
      ],
    }),
    drawSolid(createTube('M108 216Q256 290 404 216', 16), 'milk', { depth: 6 }),
  ];
}
