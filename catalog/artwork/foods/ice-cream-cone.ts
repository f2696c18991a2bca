import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath } from '../kit/geometry';
import { type Random } from '../kit/random';
import { drawIceCreamScoop, STRAWBERRY_CREAM } from '../shapes/iceCreamScoop';

export function drawFood(random: Random): Drawing {
  const lattice = mapRange(9, (index) => {
    const y = 110 + index * 44;
    return `M140 ${y}L372 ${y + 190}M372 ${y}L140 ${y + 190}`;
  }).join('');
  return [
    drawGroundShadow(256, 480, 64, 10),
    drawSolid('M146 210L366 210L268 478Q256 498 244 478Z', 'golden', {
      depth: 24,
      texture: 'baked',
      marks: [
        drawStroke(lattice, '#A55E1E', 5, 0.6),
        drawStroke(transformPath(lattice, { y: 5 }), '#FFE5A3', 3, 0.6),
      ],
    }),
    drawIceCreamScoop(random, STRAWBERRY_CREAM, { x: 256, y: 142, scale: 1.26 }),
  ];
}
