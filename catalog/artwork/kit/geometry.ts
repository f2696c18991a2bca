export const CANVAS_SIZE = 512;

export type Point = readonly [x: number, y: number];

/** SVG path data with absolute M, L, C, Q and Z commands only. */
export type Path = string;

/** Applied in the order scale, rotate, scaleY, tilt, then x and y. Angles are in degrees. */
export type Transform = {
  x?: number;
  y?: number;
  scale?: number;
  rotate?: number;
  scaleY?: number;
  tilt?: number;
};

const COORDINATE_PAIR = /(-?[\d.]+(?:e-\d+)?)[ ,]+(-?[\d.]+(?:e-\d+)?)/g;

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Returns the item at `index`, wrapping around at both ends of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new RangeError(`items has no element for index ${index}`);
  }
  return item;
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatPoint([x, y]: Point): string {
  return `${roundToTenth(x)} ${roundToTenth(y)}`;
}

/** Returns every end point and control point of `path`. */
export function parsePoints(path: Path): Point[] {
  return [...path.matchAll(COORDINATE_PAIR)].map(([, x, y]) => [Number(x), Number(y)]);
}

export function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return [start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio];
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

function rotatePoint([x, y]: Point, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

export function transformPoint(point: Point, transform: Transform): Point {
  const { x = 0, y = 0, scale = 1, rotate = 0, scaleY = 1, tilt = 0 } = transform;
  const rotated = rotatePoint([point[0] * scale, point[1] * scale], rotate);
  const tilted = rotatePoint([rotated[0], rotated[1] * scaleY], tilt);
  return [x + tilted[0], y + tilted[1]];
}

export function transformPath(path: Path, transform: Transform): Path {
  return path.replace(COORDINATE_PAIR, (_, x: string, y: string) =>
    formatPoint(transformPoint([Number(x), Number(y)], transform)),
  );
}
