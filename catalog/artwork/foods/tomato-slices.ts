import type { Drawing } from '../kit/drawing';
import { drawPlate } from '../kit/vessels';
import { drawTomatoRound } from '../shapes/tomatoRound';

export function drawFood(): Drawing {
  return drawPlate([
    drawTomatoRound({ x: 268, y: 168, scale: 1.2, scaleY: 0.78, rotate: 10 }),
    drawTomatoRound({ x: 160, y: 246, scale: 1.2, scaleY: 0.8, rotate: 40, tilt: -8 }),
    drawTomatoRound({ x: 324, y: 272, scale: 1.28, scaleY: 0.8, rotate: -18, tilt: -6 }),
  ]);
}
