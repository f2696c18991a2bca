import { drawGroundShadow, type Drawing } from '../kit/drawing';
import { drawAlmond } from '../shapes/nuts';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 442, 180, 28),
    drawAlmond({ x: 140, y: 220, rotate: -28, scale: 1.42 }),
    drawAlmond({ x: 362, y: 202, rotate: 30, scale: 1.46 }),
    drawAlmond({ x: 272, y: 358, rotate: 80, scale: 1.5 }),
  ];
}
