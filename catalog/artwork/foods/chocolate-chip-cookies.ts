import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point, type Transform } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createBlob, extrudePath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';

const COOKIE_DOUGH: Shades = ['#FBDC9C', '#EBB566', '#B87230'];

export function drawFood(random: Random): Drawing {
  const drawCookie = (transform: Transform): Drawing => {
    const top = transformPath(
      createBlob(random, 0, 0, 142, 142, { count: 16, jitter: 0.04 }),
      transform,
    );
    const cracks = scatterPoints(random, 0, 0, 104, 104, 62).map(([x, y]) =>
      transformPath('M-22 2L-8 -5L6 2L22 -4', { x, y, rotate: random(-50, 50) }),
    );
    const drawChip = (point: Point): Drawing =>
      drawSolid(
        transformPath(
          createBlob(random, ...point, random(17, 25), 18, {
            count: 6,
            jitter: 0.28,
            rotate: random(0, 180),
          }),
          transform,
        ),
        'chocolate',
        { depth: 8, gloss: 0.25, shadow: 0.5 },
      );
    return [
      drawSolid(extrudePath(top, 3, 16), COOKIE_DOUGH, {
        depth: 20,
        texture: 'soft',
        shadow: 0.7,
        marks: drawStroke(transformPath(cracks.join(''), transform), '#B87230', 3.5, 0.45, 1),
      }),
      scatterPoints(random, 0, 0, 108, 108, 60).map(drawChip),
    ];
  };
  return [
    drawGroundShadow(170, 314, 136, 40),
    drawGroundShadow(336, 448, 120),
    [232, 192, 150].map((y) =>
      drawCookie({ x: 168 + random(-6, 6), y, scale: 0.96, scaleY: 0.62 }),
    ),
    drawCookie({ x: 340, y: 304, scaleY: 0.96 }),
  ];
}
