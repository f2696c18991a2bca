import { drawSolid, drawStroke, scaleDrawing, type Drawing } from '../kit/drawing';
import { mapRange, transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { BREAD_OUTLINE, BREAD_TRANSFORM, drawToast } from '../shapes/breadSlice';

const AVOCADO: Shades = ['#FAF9B8', '#DEEB88', '#86B236'];
const MASHED_AVOCADO: Shades = ['#C4E066', '#9CC648', '#55902A'];
const OUTER_EDGE = 'M-108 26C-100 -64 100 -64 108 26';

export function drawFood(random: Random): Drawing {
  const spread = roughenPath(
    random,
    transformPath(BREAD_OUTLINE, { ...BREAD_TRANSFORM, scale: 0.8 }),
    6,
    18,
  );
  const slices = mapRange(5, (index) => {
    const transform = { x: 234 + index * 7, y: 142 + index * 49, rotate: -12, scaleY: 1.15 };
    return drawSolid(transformPath(`${OUTER_EDGE}C60 8 -60 8 -108 26Z`, transform), AVOCADO, {
      depth: 5,
      shadow: 0.6,
      shadowColor: '#2F6B22',
      marks: [
        drawStroke(transformPath(OUTER_EDGE, transform), '#8CC43C', 34, 0.85, 6),
        drawStroke(transformPath(OUTER_EDGE, transform), '#2F7A2A', 11, 0.95, 2),
      ],
    });
  });
  const toast = [
    drawToast(random),
    drawSolid(spread, MASHED_AVOCADO, { depth: 10, texture: 'soft' }),
    slices,
  ];
  return scaleDrawing(toast, { x: 256, y: 260, scale: 1.08 });
}
