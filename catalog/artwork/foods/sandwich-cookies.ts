import { drawGroundShadow, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createEllipse, createScallop, extrudePath } from '../kit/paths';
import { type Random } from '../kit/random';
import { createRadialPattern } from '../shapes/radialPattern';

const RELIEF =
  createRadialPattern('M104 0L117 0', 36) +
  createRadialPattern(createEllipse(46, 0, 26, 11), 8) +
  createEllipse(0, 0, 90) +
  createEllipse(0, 0, 9);

export function drawFood(random: Random): Drawing {
  const drawWafer = (transform: Transform): Drawing => {
    const relief = transformPath(RELIEF, transform);
    return drawSlab(
      transformPath(
        createScallop(random, 0, 0, 124, 124, { count: 36, jitter: 0, bulge: 0.2 }),
        transform,
      ),
      'darkChocolate',
      'darkChocolate',
      {
        thickness: 18,
        offsetX: -(transform.tilt ?? 0) / 3,
        texture: 'baked',
        marks: [
          drawStroke(transformPath(relief, { x: 1, y: 3 }), '#28140F', 5, 0.8),
          drawStroke(relief, '#86604E', 4, 0.85),
        ],
      },
    );
  };
  const drawCookie = (x: number, y: number, scaleY: number, tilt: number): Drawing => [
    drawWafer({ x: x - tilt * 0.8, y: y + 44, scaleY, tilt }),
    drawSolid(
      extrudePath(createEllipse(x, y + 12, 118, 118 * scaleY, tilt), -tilt * 0.8, 32),
      'white',
      { depth: 6, shadow: 0 },
    ),
    drawWafer({ x, y, scaleY, tilt }),
  ];
  return [
    drawGroundShadow(160, 322, 126, 40),
    drawGroundShadow(340, 446, 116),
    drawCookie(156, 214, 0.54, 0),
    drawCookie(164, 140, 0.54, 0),
    drawCookie(342, 292, 0.78, -14),
  ];
}
