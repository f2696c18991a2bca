import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createScallop, samplePath } from '../kit/paths';
import type { Random } from '../kit/random';

const LETTUCE: Shades = ['#CDF07E', '#86CC42', '#3C9032'];
const VEINS = 'M0 -14L0 12M-4 -12L-16 8M4 -12L16 8';

/** Draws the ruffled edge of a lettuce leaf along the open path `centerline`. */
export function drawLettuceFrill(random: Random, centerline: Path, radius = 30): Drawing {
  return samplePath(centerline, radius * 1.25).map(([x, y]) =>
    drawSolid(
      createScallop(random, x, y + random(-4, 4), radius, radius * 0.66, {
        count: 8,
        jitter: 0.14,
      }),
      LETTUCE,
      {
        depth: 7,
        edge: 0.4,
        marks: drawStroke(transformPath(VEINS, { x, y }), '#E6F9B0', 3, 0.6, 1),
      },
    ),
  );
}
