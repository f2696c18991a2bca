import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, transformPoint, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createRectangle, createTube, extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawGrillMarks } from '../shapes/grillMarks';

const GLAZED_CHICKEN: Shades = ['#FDDA96', '#EAA750', '#AC5E1E'];

export function drawFood(random: Random): Drawing {
  const drawSkewer = (transform: Transform): Drawing => [
    drawSolid(transformPath(createTube('M-226 0L196 0', 14, 7), transform), 'wood', {
      depth: 4,
      edge: 0.9,
    }),
    [126, 56, -14, -84].map((offset) => {
      const [x, y] = transformPoint([offset, 0], transform);
      const chunk = transformPath(createRectangle(74, 80, 26), {
        x,
        y: y - 6,
        rotate: random(-50, -20),
      });
      return drawSolid(roughenPath(random, extrudePath(chunk, 0, 10), 3, 17), GLAZED_CHICKEN, {
        depth: 16,
        texture: 'baked',
        gloss: 0.4,
        shadow: 0.65,
        marks: drawGrillMarks(2, 78, { x, y: y - 6, rotate: -14, scale: 0.56 }),
      });
    }),
  ];
  return drawPlate(
    [drawSkewer({ x: 226, y: 200, rotate: -30 }), drawSkewer({ x: 298, y: 292, rotate: -32 })],
    'lilac',
  );
}
