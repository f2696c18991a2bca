import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createBlob, createEllipse, extrudePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

const MARBLING = 'M-104 -10Q-56 -30 -20 -4Q30 -16 44 -66M-20 -4Q-26 34 -62 58M8 -10Q56 20 108 4';
const ROLL_SPIRAL = 'M2 2C-10 6 -12 -10 0 -12C20 -14 20 18 0 19C-28 20 -28 -24 0 -25Q16 -26 24 -18';
const ROLL_EDGE = 'M22 -26Q120 -14 190 -100';

export function drawFood(random: Random): Drawing {
  const drawSlice = (x: number, y: number): Drawing => {
    const outline = createBlob(random, x, y, 142, 92, { count: 12, jitter: 0.04, rotate: -10 });
    const marbling = transformPath(MARBLING, { x, y });
    return drawSolid(extrudePath(outline, 0, 5), 'ham', {
      depth: 5,
      texture: 'baked',
      shadow: 0.6,
      marks: [
        drawStroke(marbling, '#FFECE6', 5, 0.75, 1.5),
        drawStroke(outline, '#FFECE6', 22, 0.8, 2),
        drawStroke(outline, '#C8624E', 8, 0.9, 1),
      ],
    });
  };
  const drawRoll = (x: number, y: number): Drawing => {
    const end = createEllipse(x, y, 32, 35);
    return [
      drawSolid(extrudePath(end, 176, -72), 'ham', {
        depth: 18,
        texture: 'baked',
        gloss: 0.35,
        shadow: 0.8,
        marks: drawStroke(transformPath(ROLL_EDGE, { x, y }), '#C8624E', 5, 0.8),
      }),
      drawSolid(end, 'ham', {
        depth: 4,
        shadow: 0,
        marks: drawStroke(transformPath(ROLL_SPIRAL, { x, y }), '#B84C54', 4.5, 0.9),
      }),
    ];
  };
  return drawPlate([
    drawSlice(296, 196),
    drawSlice(246, 212),
    drawSlice(192, 232),
    drawRoll(244, 344),
  ]);
}
