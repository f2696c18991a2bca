import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { drawJar } from '../kit/packages';
import { roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { BREAD_OUTLINE, BREAD_TRANSFORM, drawBreadSlice } from '../shapes/breadSlice';

const KNIFE_MARKS = 'M160 190Q250 130 330 170M166 260Q256 200 340 240M180 330Q266 274 344 306';

export function drawFood(random: Random): Drawing {
  const spread = roughenPath(
    random,
    transformPath(BREAD_OUTLINE, { ...BREAD_TRANSFORM, scale: 0.76 }),
    8,
    34,
  );
  const picture = [
    drawBreadSlice('golden', 'cream', []),
    drawSolid(spread, 'chocolate', {
      gloss: 0.5,
      marks: drawStroke(KNIFE_MARKS, '#C08458', 12, 0.7, 3),
    }),
  ];
  return drawJar({ body: 'chocolate', lid: 'milk', label: { color: '#E2483C', picture } });
}
