import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import type { Random } from '../kit/random';
import { drawSandwichHalves } from '../shapes/sandwichHalf';

const PEANUT_BUTTER: Shades = ['#E8B064', '#CE8838', '#94541C'];
const GRAPE_JELLY: Shades = ['#D2508E', '#9C2064', '#5C1040'];
const PEANUT_BUTTER_LAYER =
  'M-186 44L186 44C198 56 196 80 178 80Q140 90 100 82Q50 92 0 82Q-50 92 -100 82Q-140 90 -178 80C-196 80 -198 56 -186 44Z';
const JELLY_LAYER =
  'M-186 26L186 26C200 36 198 58 176 58C150 56 130 54 126 72C122 96 98 94 96 74C94 54 40 58 10 58C-20 56 -46 54 -50 78C-52 108 -82 108 -84 80C-86 54 -140 58 -178 58C-198 56 -200 36 -186 26Z';
const JELLY_HIGHLIGHTS = 'M-160 48L-110 47M-72 66L-71 86M0 48L60 47M106 62L107 76';

export function drawFood(random: Random): Drawing {
  return drawSandwichHalves(random, {
    drawFilling: (transform) => [
      drawSolid(transformPath(PEANUT_BUTTER_LAYER, transform), PEANUT_BUTTER, {
        depth: 8,
        gloss: 0.3,
        texture: 'soft',
      }),
      drawSolid(transformPath(JELLY_LAYER, transform), GRAPE_JELLY, {
        depth: 8,
        gloss: 0.8,
        marks: drawStroke(transformPath(JELLY_HIGHLIGHTS, transform), '#fff', 4, 0.5, 1),
      }),
    ],
  });
}
