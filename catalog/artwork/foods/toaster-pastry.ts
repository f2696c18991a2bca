import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { getCyclicItem, transformPath, type Transform } from '../kit/geometry';
import { createEllipse, createRectangle, roughenPath, samplePath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';

const SPRINKLE_COLORS = ['#EA3339', '#FFFFFF', '#FFD52E', '#48BB55', '#FF9420', '#FFFFFF'];

function drawPastry(random: Random, transform: Transform): Drawing {
  const crimps = samplePath(createRectangle(238, 328, 14), 20).map(([x, y]) =>
    createEllipse(x, y, 4.5),
  );
  const frosting = roughenPath(random, createRectangle(204, 292, 28), 3, 22);
  const sprinkles = scatterPoints(random, 0, 0, 96, 144, 30).map(([x, y], index) => {
    const sprinkle = transformPath('M-5 0L5 0', { x, y, rotate: random(0, 180) });
    return drawStroke(transformPath(sprinkle, transform), getCyclicItem(SPRINKLE_COLORS, index), 8);
  });
  return [
    drawSlab(transformPath(createRectangle(260, 350, 22), transform), 'dough', 'golden', {
      thickness: 16,
      offsetX: 6,
      texture: 'baked',
      marks: drawPatch(transformPath(crimps.join(''), transform), '#CC8430', 0.6, 1),
    }),
    drawSolid(transformPath(frosting, transform), 'candyPink', {
      depth: 8,
      gloss: 0.6,
      marks: sprinkles,
    }),
  ];
}

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(260, 428, 190, 28),
    drawPastry(random, { x: 192, y: 228, rotate: -14, scaleY: 0.94, scale: 0.96 }),
    drawPastry(random, { x: 312, y: 260, rotate: 14, scaleY: 0.94 }),
  ];
}
