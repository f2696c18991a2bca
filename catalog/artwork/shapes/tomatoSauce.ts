import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { createScallop, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createFlecks } from './flecks';

/** Draws a ladleful of sauce centered on (`x`, `y`). */
export function drawTomatoSauce(random: Random, x: number, y: number, radiusX: number): Drawing {
  const area = { x, y, radiusX: radiusX * 0.9, radiusY: radiusX * 0.52 };
  const lobes = createScallop(random, x, y, area.radiusX, area.radiusY, {
    count: 9,
    jitter: 0.09,
    bulge: 0.28,
  });
  return drawSolid(roughenPath(random, lobes, 1.5, 14), 'tomato', {
    depth: 10,
    gloss: 0.55,
    texture: 'soft',
    shadow: 0.7,
    edge: 0.35,
    marks: [
      drawPatch(createFlecks(random, area, 30, 11), '#B92A16', 0.4, 2),
      drawPatch(createFlecks(random, area, 26, 6), '#FF9468', 0.55, 1),
    ],
  });
}
