import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createEllipse } from '../kit/paths';

const OUTLINE =
  'M410 116C476 160 478 300 382 384C290 462 120 448 42 350C34 334 42 318 60 316C150 316 240 300 302 244C344 206 356 160 376 120Z';
const RIDGE = 'M398 124C430 300 270 420 46 336';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(240, 428, 170, 22),
    drawSolid('M374 136Q380 100 368 68L400 58Q404 100 422 132Z', 'lime', { depth: 9, shadow: 0 }),
    drawSolid(createEllipse(384, 63, 19, 10, -18), 'chocolate', { depth: 4 }),
    drawSolid(OUTLINE, 'yellow', {
      depth: 28,
      shadow: 0,
      marks: [
        drawPatch(`${RIDGE}L40 280L340 100Z`, '#FFF3A0', 0.55, 2),
        drawStroke(RIDGE, '#E3A314', 4, 0.55, 1.5),
        drawStroke('M412 130C490 320 270 480 48 344', '#E39B0C', 4, 0.4, 2),
        drawPatch(createEllipse(394, 116, 44, 32), '#A8CF45', 0.8, 12),
        drawStroke('M336 244Q276 318 160 334', '#fff', 10, 0.6, 4),
      ],
    }),
    drawSolid(createEllipse(43, 335, 12, 18, -6), 'chocolate', { depth: 5, shadow: 0.3 }),
  ];
}
