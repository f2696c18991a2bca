import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { getShades, type Material, type Shades } from '../kit/materials';
import { createScallop, roughenPath } from '../kit/paths';
import { type Random } from '../kit/random';

const DOME = 'M-96 34C-108 -44 -58 -92 0 -92C58 -92 108 -44 96 34C60 78 -60 78 -96 34Z';
const SCOOP_MARKS = 'M-58 -30Q-36 -52 -8 -52M4 -18Q36 -26 58 -6M-54 18Q-28 8 -6 22';

export const STRAWBERRY_CREAM: Shades = ['#FFDCE4', '#FCA9BE', '#DB6488'];

/** Draws a scoop about 220 px wide at scale 1, with its ragged collar. */
export function drawIceCreamScoop(
  random: Random,
  material: Material,
  transform: Transform,
): Drawing {
  const [, , shade] = getShades(material);
  const collar = createScallop(random, 0, 44, 108, 44, { count: 13, jitter: 0.07, bulge: 0.34 });
  return [
    drawSolid(roughenPath(random, transformPath(collar, transform), 1.8), material, {
      depth: 11,
      texture: 'soft',
      shadow: 0.55,
    }),
    drawSolid(roughenPath(random, transformPath(DOME, transform), 1.2, 12), material, {
      depth: 22,
      texture: 'soft',
      edge: 0.4,
      shadow: 0.25,
      marks: drawStroke(transformPath(SCOOP_MARKS, transform), shade, 5, 0.3, 2),
    }),
  ];
}
