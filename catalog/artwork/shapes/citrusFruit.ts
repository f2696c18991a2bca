import { clipDrawing, drawPatch, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from './dotPattern';
import { createRadialPattern } from './radialPattern';

export function drawPeelPores(
  random: Random,
  [x, y]: Point,
  radius: number,
  peel: Material,
): Drawing {
  const [light, , shade] = getShades(peel);
  const pores = createDotPattern(scatterPoints(random, x, y, radius, radius, 16), 2.2);
  return [
    drawPatch(transformPath(pores, { x: 1, y: 2 }), light, 0.55),
    drawPatch(pores, shade, 0.28),
  ];
}

/** Draws the pith and ten segments of a cut face, centered on the origin with a radius of 100 px. */
export function drawCitrusSegments(flesh: Material): Drawing {
  const [light, base, shade] = getShades(flesh);
  const segments = createRadialPattern(
    'M8 -0.5L80 -23.6Q90 -27 92 -15Q95 0 92 15Q90 27 80 23.6L8 0.5Z',
    10,
    18,
  );
  const pulp = createRadialPattern('M34 0L52 -2M58 -10L76 -14M62 1L82 1M54 8L74 14', 10, 18);
  return [
    drawPatch(createEllipse(0, 0, 100), '#FFF6DA'),
    drawPatch(segments, base),
    clipDrawing(segments, [
      drawPatch(createEllipse(0, 0, 48), light, 0.75, 14),
      drawStroke(segments, shade, 3, 0.35, 1.5),
    ]),
    drawStroke(pulp, light, 3, 0.85),
  ];
}
