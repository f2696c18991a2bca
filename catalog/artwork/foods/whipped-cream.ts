import {
  drawGroundShadow,
  drawSolid,
  drawStroke,
  scaleDrawing,
  type Drawing,
} from '../kit/drawing';
import { drawBowl } from '../kit/vessels';
import { drawWhippedSwirl } from '../shapes/whippedSwirl';

const CAN = 'M66 170L226 170L226 426C226 468 66 468 66 426Z';
const DOME = 'M64 172C70 130 106 112 146 112C186 112 222 130 228 172C210 200 82 200 64 172Z';
const NOZZLE = 'M128 116L140 44L152 28L158 42L172 34L172 52L164 118Q146 128 128 116Z';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(146, 448, 94, 18),
    drawSolid(CAN, 'red', {
      depth: 26,
      shadow: 0,
      marks: [
        scaleDrawing(drawWhippedSwirl(), { x: 146, y: 286, scale: 0.28 }),
        drawStroke('M86 214L86 416', '#fff', 9, 0.45, 3),
      ],
    }),
    drawSolid(DOME, 'steel', { gloss: 0.8 }),
    drawSolid(NOZZLE, 'milk', { depth: 8 }),
    scaleDrawing(
      drawBowl('blue', scaleDrawing(drawWhippedSwirl(), { x: 256, y: 170, scale: 0.86 })),
      { x: 328, y: 340, scale: 0.72 },
    ),
  ];
}
