import { transformPath, type Path, type Transform } from '../kit/geometry';
import type { Random } from '../kit/random';
import { createFlecks } from './flecks';

type SpotOptions = { radiusX: number; radiusY?: number; spacing: number; size: number };

/** Creates flecks on a surface whose position and foreshortening are `transform`. */
export function createSpots(
  random: Random,
  transform: Transform,
  { radiusX, radiusY = radiusX, spacing, size }: SpotOptions,
): Path {
  return transformPath(createFlecks(random, { radiusX, radiusY }, spacing, size), transform);
}
