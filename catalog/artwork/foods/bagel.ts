import { drawGroundShadow, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawBagelBottom, drawBagelTop } from '../shapes/bagel';

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(270, 412, 186, 46),
    drawBagelBottom(random, { x: 276, y: 282, scale: 1.1 }),
    drawBagelTop({ x: 238, y: 206, scale: 1.14, rotate: -9 }),
  ];
}
