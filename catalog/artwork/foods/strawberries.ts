import { drawGroundShadow, type Drawing } from '../kit/drawing';
import { drawStrawberry } from '../shapes/strawberry';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(350, 392, 84),
    drawGroundShadow(214, 446, 116),
    drawStrawberry({ x: 358, y: 256, rotate: 12, scale: 1.05 }),
    drawStrawberry({ x: 186, y: 294, rotate: -16, scale: 1.22 }),
  ];
}
