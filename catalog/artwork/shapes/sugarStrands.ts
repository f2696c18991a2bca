import { drawStroke, type Drawing } from '../kit/drawing';
import { getCyclicItem, transformPath, type Point } from '../kit/geometry';
import { type Random } from '../kit/random';

const STRAND_COLORS = ['#FFFFFF', '#FFD52E', '#4FA8EE', '#EA3339', '#5CC864', '#9560CC'];

/** Draws one colored sprinkle at each of `points`, as marks on icing. */
export function drawSugarStrands(random: Random, points: Point[], width: number): Drawing {
  return points.map(([x, y], index) => {
    const strand = transformPath('M-1 0L1 0', { x, y, scale: width, rotate: random(0, 180) });
    return [
      drawStroke(transformPath(strand, { x: 1, y: 2.5 }), '#8A3050', width, 0.3),
      drawStroke(strand, getCyclicItem(STRAND_COLORS, index), width),
    ];
  });
}
