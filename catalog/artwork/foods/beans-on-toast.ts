import { drawSolid, scaleDrawing, type Drawing } from '../kit/drawing';
import { createScallop } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { BAKED_BEAN, BEAN_SAUCE, drawGlossyBean } from '../shapes/beans';
import { drawToast } from '../shapes/breadSlice';

export function drawFood(random: Random): Drawing {
  const sauce = createScallop(random, 250, 238, 116, 128, { count: 9, jitter: 0.04, bulge: 0.24 });
  const toast = [
    drawToast(random),
    drawSolid(sauce, BEAN_SAUCE, { depth: 10, gloss: 0.6 }),
    scatterPoints(random, 250, 234, 104, 118, 27).map((point) =>
      drawGlossyBean(random, point, BAKED_BEAN, 0.95),
    ),
  ];
  return scaleDrawing(toast, { x: 256, y: 260, scale: 1.08 });
}
