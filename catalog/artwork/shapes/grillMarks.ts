import { drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Transform } from '../kit/geometry';

/** Draws `count` parallel sear lines, vertical and centered on the origin before `transform`. */
export function drawGrillMarks(
  count: number,
  length: number,
  transform: Transform,
  color = '#7C330A',
): Drawing {
  const { scale = 1 } = transform;
  const lines = mapRange(count, (index) =>
    transformPath(`M0 ${-length / 2}Q8 0 0 ${length / 2}`, { x: (index - (count - 1) / 2) * 50 }),
  );
  const path = transformPath(lines.join(''), transform);
  return [
    drawStroke(path, color, 22 * scale, 0.3, 5 * scale),
    drawStroke(path, color, 10 * scale, 0.7, 1.6),
  ];
}
