import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import type { Random } from '../kit/random';
import { drawSandwichHalves } from '../shapes/sandwichHalf';

const MELTED_CHEDDAR: Shades = ['#FFDE66', '#FFB61E', '#E0740A'];
const MELTED_CHEESE =
  'M-186 28L186 28C202 44 198 74 176 76C150 76 146 78 142 96C138 116 114 114 112 96C110 76 84 76 60 78C36 80 40 126 14 126C-12 126 -4 82 -30 80C-56 76 -80 74 -90 86C-98 108 -124 108 -130 88C-136 74 -160 78 -178 76C-200 72 -200 44 -186 28Z';

export function drawFood(random: Random): Drawing {
  return drawSandwichHalves(random, {
    isToasted: true,
    drawFilling: (transform) =>
      drawSolid(transformPath(MELTED_CHEESE, transform), MELTED_CHEDDAR, {
        depth: 10,
        gloss: 0.7,
        shadow: 0.6,
      }),
  });
}
