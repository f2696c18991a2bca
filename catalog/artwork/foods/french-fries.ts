import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawFanOfFries } from '../shapes/fries';

const CARTON_BACK = 'M106 236Q256 150 406 236L370 420L142 420Z';
const CARTON_FRONT =
  'M102 236Q104 226 116 232C170 320 342 320 396 232Q408 226 410 236L372 450C366 482 146 482 140 450Z';

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(256, 464, 136, 20),
    drawSolid(CARTON_BACK, 'crimson'),
    drawFanOfFries(random, 'fry', 7, [251, 164]),
    drawFanOfFries(random, 'fry', 6, [251, 226]),
    drawFanOfFries(random, 'fry', 5, [251, 296]),
    drawSolid(CARTON_FRONT, 'red', {
      depth: 26,
      marks: drawStroke('M142 300L166 432', '#fff', 11, 0.4, 3),
    }),
  ];
}
