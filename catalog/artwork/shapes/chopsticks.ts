import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createTube } from '../kit/paths';

/** Draws a pair whose tips are at the origin and point left before `transform`. */
export function drawChopsticks(material: Material, transform: Transform): Drawing {
  return ['M0 -8L300 -30', 'M0 12L302 12'].map((centerline) =>
    drawSolid(transformPath(createTube(centerline, 10, 18), transform), material, {
      depth: 5,
      gloss: 0.3,
    }),
  );
}
