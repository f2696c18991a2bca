import {
  drawGroundShadow,
  drawSlab,
  drawSolid,
  drawStroke,
  scaleDrawing,
  type Drawing,
} from '../kit/drawing';
import { createEllipse } from '../kit/paths';
import { drawStripedStraw } from '../shapes/drinkingStraw';
import { drawWhippedSwirl } from '../shapes/whippedSwirl';

const GLASS = 'M144 178L368 178C368 270 322 320 304 404Q256 436 208 404C190 320 144 270 144 178Z';
const SHAKE = 'M154 184L358 184C356 270 312 318 296 396Q256 420 216 396C200 318 156 270 154 184Z';
const FLUTES = 'M200 214Q208 300 236 396M256 220L256 400M312 214Q304 300 276 396';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 472, 106, 16),
    drawSolid(
      'M232 400L280 400C272 440 300 446 340 458C360 494 152 494 172 458C212 446 240 440 232 400Z',
      'glass',
      { depth: 10, gloss: 0.8, shadow: 0 },
    ),
    drawSolid(GLASS, 'glass', { depth: 10, shadow: 0.3 }),
    drawSolid(SHAKE, 'candyPink', {
      depth: 24,
      shadow: 0,
      marks: drawStroke(FLUTES, '#fff', 7, 0.5, 2),
    }),
    drawSlab(createEllipse(256, 176, 118, 32), 'pink', 'glass', { thickness: 8 }),
    drawStripedStraw('M316 160L368 34', '#EA3339'),
    scaleDrawing(drawWhippedSwirl(), { x: 256, y: 112, scale: 0.46 }),
    drawSolid(createEllipse(260, 50, 29, 28), 'red', { depth: 12, gloss: 0.8 }),
  ];
}
