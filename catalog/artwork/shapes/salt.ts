import { drawPatch, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { createRectangle } from '../kit/paths';
import { type Random } from '../kit/random';

/** Draws one coarse grain of salt or sugar at each of `points`. */
export function drawSalt(random: Random, points: Point[], size: number): Drawing {
  const grain = createRectangle(size, size * 0.75, size / 4);
  const grains = points
    .map(([x, y]) =>
      transformPath(grain, {
        x: x + random(-size, size),
        y: y + random(-size, size),
        rotate: random(0, 180),
        scale: random(0.7, 1.15),
      }),
    )
    .join('');
  return [
    drawPatch(transformPath(grains, { x: 1, y: 2 }), '#8A4316', 0.35),
    drawPatch(grains, '#fff', 0.95),
  ];
}
