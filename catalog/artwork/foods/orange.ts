import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createEllipse, createScallop } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPeelPores } from '../shapes/citrusFruit';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { drawHighlight } from '../shapes/highlight';
import { createRadialPattern } from '../shapes/radialPattern';

export function drawFood(random: Random): Drawing {
  const stemCreases = transformPath(createRadialPattern('M18 0L44 0', 7), {
    x: 262,
    y: 134,
    scaleY: 0.55,
  });
  return [
    drawGroundShadow(256, 460, 140),
    drawSolid(createEllipse(256, 282, 190, 182), 'orange', {
      depth: 46,
      shadow: 0,
      marks: [
        drawPeelPores(random, [256, 282], 190, 'orange'),
        drawStroke(stemCreases, '#D4560C', 5, 0.5, 2),
        drawHighlight(164, 194, 48, 0.42),
      ],
    }),
    drawFruitLeaf({ x: 264, y: 130, rotate: -26, scale: 1.35 }),
    drawSolid(createScallop(random, 262, 133, 16, 11, { count: 5 }), 'pea', { depth: 5 }),
  ];
}
