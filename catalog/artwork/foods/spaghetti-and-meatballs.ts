import type { Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawMeatball } from '../shapes/meatball';
import { drawNoodleNest } from '../shapes/noodleNest';
import { drawTomatoSauce } from '../shapes/tomatoSauce';

export function drawFood(random: Random): Drawing {
  return drawPlate([
    drawNoodleNest(random, 'pasta'),
    drawTomatoSauce(random, 256, 214, 136),
    drawMeatball(random, 258, 140, 50),
    drawMeatball(random, 194, 196, 52),
    drawMeatball(random, 310, 208, 54),
  ]);
}
