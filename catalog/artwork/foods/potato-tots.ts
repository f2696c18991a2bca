import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createEllipse, extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createSpots } from '../shapes/browning';

const TOTS: Transform[] = [
  { x: 196, y: 156, rotate: 70 },
  { x: 318, y: 150, rotate: -12 },
  { x: 104, y: 236, rotate: -14 },
  { x: 402, y: 232, rotate: 40 },
  { x: 254, y: 236, rotate: -66 },
  { x: 170, y: 318, rotate: 58 },
  { x: 364, y: 320, rotate: -58 },
  { x: 268, y: 340, rotate: 4 },
];

export function drawFood(random: Random): Drawing {
  const drawTot = (placement: Transform): Drawing => {
    const transform = { ...placement, scale: 1.1 };
    const endFace = createEllipse(0, -36, 42, 23);
    const drawPotatoBits = (color: string): Drawing =>
      drawPatch(
        createSpots(random, transform, { radiusX: 44, radiusY: 62, spacing: 19, size: 5.5 }),
        color,
        0.6,
        1,
      );
    return [
      drawSolid(
        roughenPath(random, transformPath(extrudePath(endFace, 0, 74), transform)),
        'breading',
        {
          depth: 18,
          texture: 'crumb',
          shadow: 0.7,
          marks: ['#B85E14', '#FFE79A'].map(drawPotatoBits),
        },
      ),
      drawSolid(roughenPath(random, transformPath(endFace, transform), 2), 'breading', {
        depth: 7,
        texture: 'crumb',
        shadow: 0.4,
        marks: drawPotatoBits('#D9821F'),
      }),
    ];
  };
  return drawPlate(TOTS.map(drawTot));
}
