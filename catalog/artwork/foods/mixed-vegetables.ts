import { drawSolid, type Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawCornKernel } from '../shapes/cornKernel';
import { drawFruitCube } from '../shapes/fruitCube';
import { drawHighlight } from '../shapes/highlight';

export function drawFood(random: Random): Drawing {
  const drawPiece = ([x, y]: Point, index: number): Drawing => {
    if (index % 3 === 0) {
      return drawFruitCube('carrot', { x, y, scale: 0.56, rotate: random(-30, 30) });
    }
    if (index % 3 === 1) {
      return drawSolid(createEllipse(x, y, 24), 'pea', {
        depth: 10,
        shadow: 0.7,
        marks: drawHighlight(x - 7, y - 10, 7),
      });
    }
    return drawCornKernel({ x, y, scale: 1.12, rotate: random(-90, 90) });
  };
  return drawBowl('blue', [
    drawSolid(createEllipse(256, 238, 172, 88), 'leaf'),
    createMoundPoints(random, 44, 128).map(drawPiece),
  ]);
}
