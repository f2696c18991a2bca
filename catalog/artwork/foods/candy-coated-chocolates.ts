import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point, type Transform } from '../kit/geometry';
import { type Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { type Random } from '../kit/random';
import { drawCandyButton } from '../shapes/candyShell';

const CANDIES: [Material, Point][] = [
  ['yellow', [200, 136]],
  ['navy', [320, 142]],
  ['green', [132, 216]],
  ['orange', [382, 224]],
  ['red', [256, 216]],
  ['navy', [96, 300]],
  ['chocolate', [416, 306]],
  ['yellow', [318, 296]],
  ['orange', [200, 300]],
];

export function drawFood(random: Random): Drawing {
  const drawHalf = (material: Material, transform: Transform): Drawing => [
    drawSolid(
      transformPath('M-72 0C-74 -84 74 -84 72 0C70 50 -70 50 -72 0Z', transform),
      material,
      { depth: 16, gloss: 0.6, shadowColor: '#6A3A34' },
    ),
    drawPatch(transformPath(createEllipse(0, 2, 65, 31), transform), '#FFFDF6'),
    drawSolid(transformPath(createEllipse(0, 2, 61, 27), transform), 'chocolate', {
      depth: 5,
      texture: 'soft',
      shadow: 0,
    }),
  ];
  return [
    drawGroundShadow(256, 382, 214, 54),
    CANDIES.map(([material, center]) => drawCandyButton(material, center, 70, random(-32, 32))),
    drawHalf('red', { x: 170, y: 386, rotate: 10, scale: 1.12 }),
    drawHalf('green', { x: 340, y: 388, rotate: -12, scale: 1.12 }),
  ];
}
