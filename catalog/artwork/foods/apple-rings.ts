import {
  drawGroundShadow,
  drawSolid,
  drawStroke,
  scaleDrawing,
  type Drawing,
} from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createBlob, createEllipse, roughenPath } from '../kit/paths';
import { type Random } from '../kit/random';
import { createRingHole } from '../shapes/ringHole';
import { drawFood as drawApple } from './red-apple';

export function drawFood(random: Random): Drawing {
  const drawRing = (transform: Transform): Drawing => {
    const outline = roughenPath(
      random,
      createBlob(random, 0, 0, 116, 112, { count: 12, jitter: 0.06 }),
      3,
      16,
    );
    const ring = transformPath(outline + createRingHole(0, 0, 30), transform);
    return [
      drawSolid(transformPath(ring, { x: 1, y: 9 }), 'nut', {
        depth: 8,
        shadow: 0.6,
        marks: drawStroke(transformPath(outline, transform), '#B4222F', 30),
      }),
      drawSolid(ring, 'cream', {
        depth: 7,
        texture: 'soft',
        shadow: 0,
        marks: [
          drawStroke(transformPath(createEllipse(0, 0, 44), transform), '#E3A850', 22, 0.5, 8),
          drawStroke(transformPath(outline, transform), '#E9BC68', 36, 0.5, 7),
          drawStroke(transformPath(outline, transform), '#D22F36', 10),
        ],
      }),
    ];
  };
  return [
    drawGroundShadow(262, 428, 200, 32),
    scaleDrawing(drawApple(random), { x: 150, y: 150, scale: 0.52 }),
    drawRing({ x: 356, y: 216, scaleY: 0.92, tilt: 14 }),
    drawRing({ x: 146, y: 334, scaleY: 0.8, tilt: -8 }),
    drawRing({ x: 342, y: 362, scaleY: 0.76, tilt: 4 }),
  ];
}
