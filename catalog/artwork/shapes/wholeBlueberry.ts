import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPoint, type Point } from '../kit/geometry';
import { createEllipse, createRoundedPolygon } from '../kit/paths';
import { drawHighlight } from './highlight';
import { transformDrawing } from './transformDrawing';

/** Draws a berry whose calyx faces `calyxAngle` degrees clockwise from the top. */
export function drawWholeBlueberry([x, y]: Point, radius: number, calyxAngle: number): Drawing {
  const star = createRoundedPolygon(
    mapRange(10, (index) => transformPoint([index % 2 === 0 ? 36 : 20, 0], { rotate: index * 36 })),
    4,
  );
  const calyx = transformDrawing(
    [
      drawPatch(createEllipse(0, 0, 44), '#292C74', 0.35, 6),
      drawStroke(star, '#A9B7EE', 9, 0.9),
      drawPatch(star, '#262862'),
      drawPatch(createEllipse(0, 0, 8), '#4F5FB4'),
    ],
    { y: -40, scaleY: 0.76 },
  );
  const berry = drawSolid(createEllipse(0, 0, 100, 92), 'blueberry', {
    depth: 38,
    shadow: 0.6,
    marks: [drawHighlight(-52, -30, 26, 0.3), transformDrawing(calyx, { rotate: calyxAngle })],
  });
  return transformDrawing(berry, { x, y, scale: radius / 100 });
}
