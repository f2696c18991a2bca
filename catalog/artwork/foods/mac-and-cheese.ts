import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { createBlob, createEllipse } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';

const ELBOW =
  'M-44 14C-42 -42 42 -42 44 14C42 27 14 27 12 14C10 -1 -10 -1 -12 14C-14 23 -42 23 -44 14Z';
const ELBOW_OPENING = createEllipse(28, 13, 9.5, 6);

export function drawFood(random: Random): Drawing {
  const drawElbow = ([x, y]: Point): Drawing => {
    const transform = { x, y, rotate: random(0, 360), scale: random(0.95, 1.08), scaleY: 0.92 };
    return drawSolid(transformPath(ELBOW, transform), 'cheddar', {
      depth: 9,
      gloss: 0.65,
      shadow: 0.75,
      marks: drawPatch(transformPath(ELBOW_OPENING, transform), '#C2650A', 0.9),
    });
  };
  return drawBowl('blue', [
    drawSolid(createBlob(random, 256, 238, 198, 108, { count: 14, jitter: 0.03 }), 'cheddar', {
      marks: drawPatch(createEllipse(256, 236, 180, 100), '#F09A16', 0.7, 8),
    }),
    createMoundPoints(random, 58, 134).map(drawElbow),
  ]);
}
