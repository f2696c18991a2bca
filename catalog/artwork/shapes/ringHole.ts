import { transformPath, type Path } from '../kit/geometry';
import { createEllipse } from '../kit/paths';

/** Creates a counterclockwise ellipse. Appended to a clockwise path, it cuts a hole in it. */
export function createRingHole(x: number, y: number, radiusX: number, radiusY = radiusX): Path {
  return transformPath(createEllipse(0, 0, radiusX, radiusY), { x, y, scaleY: -1 });
}
