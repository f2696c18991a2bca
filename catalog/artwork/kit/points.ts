import { getDistance, type Point } from './geometry';
import type { Random } from './random';

const SCATTER_ATTEMPTS = 5000;

function sortBackToFront(points: Point[]): Point[] {
  return points.sort((first, second) => first[1] - second[1]);
}

/** Returns points at least `spacing` apart inside an ellipse, sorted back to front. */
export function scatterPoints(
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  spacing: number,
): Point[] {
  const points: Point[] = [];
  for (let attempt = 0; attempt < SCATTER_ATTEMPTS; attempt++) {
    const angle = random(0, 2 * Math.PI);
    const radius = Math.sqrt(random());
    const point: Point = [
      x + radiusX * radius * Math.cos(angle),
      y + radiusY * radius * Math.sin(angle),
    ];
    if (points.every((other) => getDistance(point, other) >= spacing)) {
      points.push(point);
    }
  }
  return sortBackToFront(points);
}

/** Returns a gap-free jittered grid that fills `drawBowl` up to y = `top`, sorted back to front. */
export function createMoundPoints(random: Random, spacing: number, top = 112): Point[] {
  const points: Point[] = [];
  for (let y = top, rowIndex = 0; y < 330; y += spacing * 0.62, rowIndex++) {
    const heightRatio = y < 244 ? (244 - y) / (250 - top) : (y - 244) / 92;
    const halfWidth = (200 - spacing * 0.68) * Math.sqrt(1 - heightRatio ** 2);
    const columnCount = Math.max(1, Math.round((2 * halfWidth) / spacing) + (rowIndex % 2));
    for (let column = 0; column <= columnCount; column++) {
      points.push([
        256 + halfWidth * ((2 * column) / columnCount - 1) + random(-0.14, 0.14) * spacing,
        y + random(-0.2, 0.2) * spacing,
      ]);
    }
  }
  return sortBackToFront(points);
}
