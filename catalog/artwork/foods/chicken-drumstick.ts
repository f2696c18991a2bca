import { drawGroundShadow, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawDrumstick } from '../shapes/drumstick';

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(262, 366, 196, 28, 6),
    drawDrumstick(random, { x: 256, y: 266, rotate: -68, scale: 1.1 }),
  ];
}
