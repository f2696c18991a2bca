import { mapRange, transformPath, type Path } from '../kit/geometry';

/** Returns `count` copies of `path`, rotated evenly about the origin from `startAngle` degrees. */
export function createRadialPattern(path: Path, count: number, startAngle = 0): Path {
  return mapRange(count, (index) =>
    transformPath(path, { rotate: startAngle + (index * 360) / count }),
  ).join('');
}
