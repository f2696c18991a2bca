import { drawGroundShadow, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { drawLabelPicture } from '../kit/packages';
import { createEllipse, createTube } from '../kit/paths';
import { drawFood as drawChocolateBar } from './chocolate-bar';

const CUP = 'M82 208L382 208L348 424C340 484 124 484 116 424Z';
const PUDDING_IN_CUP = 'M96 222L368 222L338 416C330 468 134 468 126 416Z';
const PEELED_LID = 'M86 186C50 150 36 100 52 62C110 30 200 44 250 78C226 96 232 126 250 146Z';
const SPOONFUL = 'M256 126C256 84 290 70 320 72C356 72 374 96 372 114C350 148 282 156 256 126Z';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(232, 452, 140, 26),
    drawSolid(PEELED_LID, 'steel', { depth: 16, texture: 'soft', shadow: 0 }),
    drawSolid(CUP, 'glass', { depth: 10, shadow: 0 }),
    drawSolid(PUDDING_IN_CUP, 'chocolate', {
      depth: 28,
      shadow: 0,
      marks: [
        drawStroke('M126 290L144 408', '#fff', 12, 0.5, 3),
        drawLabelPicture(drawChocolateBar(), 232, 366, 62),
      ],
    }),
    drawSlab(createEllipse(232, 200, 166, 68), 'milk', 'steel', { thickness: 8 }),
    drawSolid(createEllipse(232, 202, 146, 54), 'chocolate', {
      depth: 9,
      shadow: 0,
      marks: drawStroke('M128 200Q150 176 214 172', '#fff', 8, 0.45, 3),
    }),
    drawSolid(createTube('M366 112L468 56', 15, 32), 'steel', { depth: 8, gloss: 0.8, shadow: 0 }),
    drawSolid(createEllipse(314, 126, 68, 36, -10), 'steel', { depth: 9, shadowColor: '#482012' }),
    drawSolid(SPOONFUL, 'chocolate', { depth: 14, gloss: 0.7 }),
  ];
}
