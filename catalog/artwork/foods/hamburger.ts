import type { Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawBeefPatty, drawBottomBun, drawSesameSeeds, drawTopBun } from '../shapes/burger';

export function drawFood(random: Random): Drawing {
  return [drawBottomBun(), drawBeefPatty(random), drawTopBun('golden', drawSesameSeeds(random))];
}
