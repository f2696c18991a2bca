import { drawGroundShadow, type Drawing } from '../kit/drawing';
import { drawCashew } from '../shapes/nuts';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 434, 170, 26),
    drawCashew({ x: 146, y: 186, rotate: 118, scale: 1.12 }),
    drawCashew({ x: 368, y: 184, rotate: -52, scale: 1.12 }),
    drawCashew({ x: 262, y: 342, rotate: 4, scale: 1.28 }),
  ];
}
