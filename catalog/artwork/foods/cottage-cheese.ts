import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPoint, type Point } from '../kit/geometry';
import { drawTub } from '../kit/packages';
import { createBlob } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawSwissWedge } from '../shapes/swissWedge';

const MOUND = 'M78 190C84 120 170 76 256 76C342 76 428 120 434 190C400 280 112 280 78 190Z';

export function drawFood(random: Random): Drawing {
  const drawCurd = (point: Point): Drawing => {
    const center = transformPoint(point, { x: 26, y: -34, scale: 0.9 });
    const curd = createBlob(random, ...center, random(17, 25), random(14, 18), {
      count: 7,
      jitter: 0.25,
      rotate: random(0, 180),
    });
    return drawSolid(curd, 'white', { depth: 8, edge: 0.3, shadow: 0.6 });
  };
  return drawTub({ color: '#4C9BDE', picture: drawSwissWedge() }, [
    drawSolid(MOUND, 'white', { depth: 24 }),
    createMoundPoints(random, 38, 130).map(drawCurd),
  ]);
}
