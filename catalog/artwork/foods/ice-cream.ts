import { type Drawing } from '../kit/drawing';
import { type Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawIceCreamScoop, STRAWBERRY_CREAM } from '../shapes/iceCreamScoop';

export function drawFood(random: Random): Drawing {
  return drawBowl('blue', [
    drawIceCreamScoop(random, 'chocolate', { x: 258, y: 142, scale: 1 }),
    drawIceCreamScoop(random, 'cream', { x: 164, y: 232, rotate: -6, scale: 0.94 }),
    drawIceCreamScoop(random, STRAWBERRY_CREAM, { x: 344, y: 238, rotate: 4, scale: 0.94 }),
  ]);
}
