import {
  formatPoint,
  getCyclicItem,
  getDistance,
  interpolatePoint,
  mapRange,
  parsePoints,
  roundToTenth,
  transformPath,
  transformPoint,
  type Path,
  type Point,
} from './geometry';
import type { Random } from './random';

const CIRCLE_CONTROL_RATIO = 0.552;
const SAMPLES_PER_SEGMENT = 200;

export function createEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
  rotate = 0,
): Path {
  const [endX, endY] = [roundToTenth(radiusX), roundToTenth(radiusY)];
  const controlX = roundToTenth(radiusX * CIRCLE_CONTROL_RATIO);
  const controlY = roundToTenth(radiusY * CIRCLE_CONTROL_RATIO);
  return transformPath(
    `M${endX} 0C${endX} ${controlY} ${controlX} ${endY} 0 ${endY}` +
      `C${-controlX} ${endY} ${-endX} ${controlY} ${-endX} 0` +
      `C${-endX} ${-controlY} ${-controlX} ${-endY} 0 ${-endY}` +
      `C${controlX} ${-endY} ${endX} ${-controlY} ${endX} 0Z`,
    { x, y, rotate },
  );
}

/** Creates a closed curve that uses `points` as its control points. */
export function createSmoothPath(points: readonly Point[]): Path {
  const formatMidpoint = (index: number): string =>
    formatPoint(
      interpolatePoint(getCyclicItem(points, index), getCyclicItem(points, index + 1), 0.5),
    );
  const curves = points.map((point, index) => `Q${formatPoint(point)} ${formatMidpoint(index)}`);
  return `M${formatMidpoint(-1)}${curves.join('')}Z`;
}

export function createRoundedPolygon(points: readonly Point[], radius: number): Path {
  const corners = points.map((point, index) => {
    const formatTangent = (neighbor: Point): string =>
      formatPoint(
        interpolatePoint(point, neighbor, Math.min(0.5, radius / getDistance(point, neighbor))),
      );
    const start = formatTangent(getCyclicItem(points, index - 1));
    const end = formatTangent(getCyclicItem(points, index + 1));
    return `${index === 0 ? 'M' : 'L'}${start}Q${formatPoint(point)} ${end}`;
  });
  return `${corners.join('')}Z`;
}

/** Creates a rounded rectangle centered on the origin. */
export function createRectangle(width: number, height: number, radius: number): Path {
  const [x, y] = [width / 2, height / 2];
  return createRoundedPolygon(
    [
      [-x, -y],
      [x, -y],
      [x, y],
      [-x, y],
    ],
    radius,
  );
}

/** Creates an irregular ellipse. `jitter` is the largest change of radius, as a ratio. */
export function createBlob(
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  { count = 9, jitter = 0.18, rotate = 0 } = {},
): Path {
  return createSmoothPath(
    mapRange(count, (index) => {
      const angle = (index / count) * 2 * Math.PI;
      const transform = { x, y, rotate, scale: 1 + random(-jitter, jitter) };
      return transformPoint([radiusX * Math.cos(angle), radiusY * Math.sin(angle)], transform);
    }),
  );
}

/** Creates an ellipse whose edge is `count` arcs. A negative `bulge` curves them inward. */
export function createScallop(
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  { count = 10, jitter = 0.08, bulge = 0.4 } = {},
): Path {
  const points = mapRange(count, (index): Point => {
    const angle = ((index + random(-jitter, jitter) * 2.5) / count) * 2 * Math.PI;
    const scale = 1 + random(-jitter, jitter);
    return [x + radiusX * scale * Math.cos(angle), y + radiusY * scale * Math.sin(angle)];
  });
  const arcs = points.map((start, index) => {
    const end = getCyclicItem(points, index + 1);
    const formatControl = (ratio: number): string => {
      const [chordX, chordY] = interpolatePoint(start, end, ratio);
      return formatPoint([
        chordX + (end[1] - start[1]) * bulge,
        chordY - (end[0] - start[0]) * bulge,
      ]);
    };
    return `C${formatControl(0.15)} ${formatControl(0.85)} ${formatPoint(end)}`;
  });
  return `M${formatPoint(getCyclicItem(points, 0))}${arcs.join('')}Z`;
}

function evaluateBezier(controls: readonly Point[], ratio: number): Point {
  if (controls.length === 1) {
    return getCyclicItem(controls, 0);
  }
  const reduced = controls
    .slice(1)
    .map((point, index) => interpolatePoint(getCyclicItem(controls, index), point, ratio));
  return evaluateBezier(reduced, ratio);
}

/** Returns points about `step` pixels apart along `path`, which must be a single subpath. */
export function samplePath(path: Path, step: number): Point[] {
  const start = getCyclicItem(parsePoints(path), 0);
  const samples = [start];
  let segmentStart = start;
  for (const [segment] of path.matchAll(/[LCQ][^MLCQZ]*|Z/g)) {
    const controls = [segmentStart, ...(segment === 'Z' ? [start] : parsePoints(segment))];
    for (let index = 1; index <= SAMPLES_PER_SEGMENT; index++) {
      const point = evaluateBezier(controls, index / SAMPLES_PER_SEGMENT);
      if (getDistance(point, getCyclicItem(samples, -1)) >= step) {
        samples.push(point);
      }
    }
    segmentStart = getCyclicItem(controls, -1);
  }
  return samples;
}

export function roughenPath(random: Random, path: Path, amplitude = 2.4, step = 8): Path {
  const displace = (value: number): number => value + random(-amplitude, amplitude);
  return createSmoothPath(samplePath(path, step).map(([x, y]) => [displace(x), displace(y)]));
}

/** Returns the silhouette of a clockwise `path` swept by (`offsetX`, `offsetY`). */
export function extrudePath(path: Path, offsetX: number, offsetY: number): Path {
  const points = samplePath(path, 4);
  const vertices = points.flatMap((start, index) => {
    const end = getCyclicItem(points, index + 1);
    const facesOffset = (end[1] - start[1]) * offsetX - (end[0] - start[0]) * offsetY > 0;
    return [start, end].map(([x, y]) =>
      formatPoint(facesOffset ? [x + offsetX, y + offsetY] : [x, y]),
    );
  });
  return `M${vertices.filter((vertex, index) => vertex !== vertices[index - 1]).join('L')}Z`;
}

/** Returns the round-ended outline of the open path `centerline`: a noodle, straw or stem. */
export function createTube(centerline: Path, startWidth: number, endWidth = startWidth): Path {
  const points = samplePath(centerline, 4);
  const frames = points.map(([x, y], index) => {
    const previous = points[index - 1] ?? [x, y];
    const next = points[index + 1] ?? [x, y];
    const rotate = (Math.atan2(next[1] - previous[1], next[0] - previous[0]) * 180) / Math.PI;
    const width = startWidth + ((endWidth - startWidth) * index) / points.length;
    return { x, y, rotate, scale: width / 2 };
  });
  const createCap = (frameIndex: number, side: number): Point[] =>
    mapRange(5, (index) =>
      transformPoint(
        transformPoint([0, side], { rotate: (index + 1) * 30 }),
        getCyclicItem(frames, frameIndex),
      ),
    );
  return createSmoothPath([
    ...frames.map((frame) => transformPoint([0, -1], frame)),
    ...createCap(-1, -1),
    ...frames.map((frame) => transformPoint([0, 1], frame)).reverse(),
    ...createCap(0, 1),
  ]);
}
