import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Material, Shades } from '../kit/materials';
import type { Random } from '../kit/random';

const BEAN_OUTLINE = 'M-25 0C-26 -16 -12 -18 0 -14C12 -18 26 -16 25 0C24 21 -24 21 -25 0Z';

export const BAKED_BEAN: Shades = ['#FFB873', '#F0843A', '#BC4018'];
export const BEAN_SAUCE: Shades = ['#F58A45', '#E25E26', '#AE3414'];

export function drawGlossyBean(
  random: Random,
  [x, y]: Point,
  material: Material,
  scale: number,
): Drawing {
  return drawSolid(
    transformPath(BEAN_OUTLINE, { x, y, scale, rotate: random(-60, 60) }),
    material,
    {
      depth: 9 * scale,
      gloss: 0.7,
      shadow: 0.7,
    },
  );
}
