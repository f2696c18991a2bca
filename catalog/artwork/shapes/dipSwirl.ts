import { drawSolid, drawStroke, type Drawing, type SolidOptions } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';

const SURFACE = 'M80 210C80 164 150 134 256 132C362 134 432 164 432 210C420 310 92 310 80 210Z';
const SPIRAL =
  'M244 194C280 176 310 204 268 216C200 232 170 180 250 166C340 154 392 214 310 242C230 266 120 240 128 196';

/** Draws a dip with a spoon swirl, to fill `drawRamekin`. */
export function drawDipSwirl(
  material: Material,
  { marks = [], ...options }: SolidOptions = {},
): Drawing {
  const [light, , shade] = getShades(material);
  return drawSolid(SURFACE, material, {
    depth: 16,
    ...options,
    marks: [
      drawStroke(SPIRAL, shade, 13, 0.6, 4),
      drawStroke(transformPath(SPIRAL, { x: -2, y: -9 }), light, 8, 0.9, 2),
      marks,
    ],
  });
}
