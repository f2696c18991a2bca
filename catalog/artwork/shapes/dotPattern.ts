import type { Path, Point } from '../kit/geometry';
import { createEllipse } from '../kit/paths';

export function createDotPattern(
  points: readonly Point[],
  radiusX: number,
  radiusY = radiusX,
): Path {
  return points.map(([x, y]) => createEllipse(x, y, radiusX, radiusY)).join('');
}
