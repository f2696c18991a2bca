import { drawSolid, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Transform } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createEllipse, createTube, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createRingHole } from '../shapes/ringHole';

const RADIUS = 108;
const RIDGE_PITCH = 44;
const RIM = createEllipse(0, 0, RADIUS + 8) + createRingHole(0, 0, RADIUS - 14);

function drawWaffleFry(random: Random, transform: Transform): Drawing {
  const drawRidges = (rotate: number, material: Material): Drawing =>
    mapRange(5, (index) => {
      const y = (index - 2) * RIDGE_PITCH;
      const halfLength = Math.round(Math.sqrt(RADIUS ** 2 - y ** 2));
      const ridge = transformPath(createTube(`M${-halfLength} ${y}L${halfLength} ${y}`, 28), {
        rotate,
      });
      return drawSolid(roughenPath(random, transformPath(ridge, transform), 1.2), material, {
        depth: 8,
        texture: 'baked',
        edge: 0.35,
        shadow: 0.6,
      });
    });
  return [
    drawSolid(transformPath(RIM, transform), 'breading', {
      depth: 8,
      texture: 'crumb',
      shadow: 0.8,
    }),
    drawRidges(90, ['#FFDF80', '#F5B83E', '#C4701A']),
    drawRidges(0, ['#FFEA9A', '#FAC84C', '#CC7C1C']),
  ];
}

export function drawFood(random: Random): Drawing {
  return drawPlate(
    [
      drawWaffleFry(random, { x: 258, y: 148, rotate: 12, scaleY: 0.76, scale: 0.92 }),
      drawWaffleFry(random, { x: 140, y: 282, rotate: -36, scaleY: 0.82, scale: 0.92 }),
      drawWaffleFry(random, { x: 370, y: 290, rotate: 52, scaleY: 0.82, scale: 0.94 }),
    ],
    'blue',
  );
}
