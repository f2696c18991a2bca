import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Path, Point } from '../kit/geometry';
import { createBlob, createEllipse, createScallop, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

export function drawFood(random: Random): Drawing {
  const createCurd = (x: number, y: number, radius: number): Path => {
    const options = { count: 11, jitter: 0.38, rotate: random(-40, 40) };
    return roughenPath(random, createBlob(random, x, y, radius, radius * 0.58, options), 3.2, 10);
  };
  const drawCurd = ([x, y]: Point, radius: number): Drawing =>
    drawSolid(createCurd(x, y, radius * random(0.75, 1.25)), 'egg', {
      depth: radius * 0.17,
      texture: 'soft',
      shadow: 0.75,
      edge: 0.1,
      marks: drawPatch(createCurd(x - 6, y - 6, radius * 0.45), '#FFFDF0', random(0, 0.7), 2.5),
    });
  const mound = createScallop(random, 256, 246, 160, 104, { count: 15, jitter: 0.09, bulge: 0.25 });
  return drawPlate([
    drawSolid(roughenPath(random, mound, 3.5, 11), 'egg', {
      depth: 18,
      texture: 'soft',
      marks: drawPatch(createEllipse(256, 246, 150, 96), '#FAC93A', 0.8, 8),
    }),
    scatterPoints(random, 256, 236, 134, 92, 46).map((point) => drawCurd(point, 54)),
    scatterPoints(random, 254, 224, 146, 104, 50).map((point) => drawCurd(point, 27)),
  ]);
}
