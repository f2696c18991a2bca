import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createBlob, createEllipse, extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createSpots } from './browning';

export const MUFFIN_DOUGH: Shades = ['#FFF6DA', '#F8E2AE', '#CF9F58'];

/** Draws an English muffin, or its outer half, with the griddled face centered on `transform`. */
export function drawGriddledMuffin(
  random: Random,
  transform: Transform,
  thickness: number,
): Drawing {
  const face = transformPath(
    createBlob(random, 0, 0, 150, 150, { count: 14, jitter: 0.025 }),
    transform,
  );
  const browning = roughenPath(random, transformPath(createEllipse(0, -4, 122), transform), 5, 14);
  return drawSolid(extrudePath(face, 0, thickness), MUFFIN_DOUGH, {
    depth: 18,
    texture: 'baked',
    shadow: 0.6,
    marks: [
      drawPatch(browning, '#DC9440', 0.95, 6),
      drawPatch(
        createSpots(random, transform, { radiusX: 90, spacing: 44, size: 26 }),
        '#B8641F',
        0.5,
        7,
      ),
      drawPatch(
        createSpots(random, transform, { radiusX: 160, spacing: 13, size: 2.4 }),
        '#FFF3C4',
        0.9,
      ),
    ],
  });
}
