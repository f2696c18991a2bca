import {
  clipDrawing,
  drawGroundShadow,
  drawPatch,
  drawSolid,
  drawStroke,
  scaleDrawing,
  type Drawing,
} from '../kit/drawing';
import { createEllipse, createTube } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawStrawberry } from '../shapes/strawberry';
import { drawFood as drawOrange } from './orange';

const POUCH =
  'M112 104L400 104C386 220 392 340 376 456C320 490 192 490 136 456C120 340 126 220 112 104Z';
const PRINT =
  'M134 146L378 146C370 240 374 340 360 440C310 468 202 468 152 440C138 340 142 240 134 146Z';
const WAVE = 'M120 384Q190 344 256 384Q326 420 392 370L392 490L120 490Z';

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(256, 468, 142, 18),
    drawSolid(POUCH, 'steel', {
      depth: 20,
      shadow: 0,
      marks: [
        drawPatch(PRINT, '#3C8EE2'),
        clipDrawing(PRINT, drawPatch(WAVE, '#FFC93A')),
        drawStroke('M120 118L392 118M122 130L390 130', '#8592A8', 3, 0.6),
        scaleDrawing(drawOrange(random), { x: 226, y: 300, scale: 0.42 }),
        drawStrawberry({ x: 306, y: 346, scale: 0.44, rotate: 14 }),
        drawStroke('M156 170L162 260', '#fff', 10, 0.5, 3),
      ],
    }),
    drawPatch(createEllipse(306, 184, 19, 14), '#D3DAE4'),
    drawSolid(createTube('M306 180L358 34', 19), 'yellow', { depth: 7, shadowColor: '#22469A' }),
  ];
}
