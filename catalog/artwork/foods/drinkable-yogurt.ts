import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { drawLabelPicture } from '../kit/packages';
import { createEllipse } from '../kit/paths';
import { drawStripedStraw } from '../shapes/drinkingStraw';
import { drawStrawberry } from '../shapes/strawberry';

const BOTTLE =
  'M198 112L314 112C314 150 372 160 372 214C372 250 356 262 356 290C356 330 374 350 374 430C374 496 138 496 138 430C138 350 156 330 156 290C156 262 140 250 140 214C140 160 198 150 198 112Z';
const SLEEVE = 'M130 214Q190 196 256 228Q320 256 380 214L380 424C330 468 180 468 130 424Z';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 466, 126, 20),
    drawSolid(BOTTLE, 'milk', {
      depth: 26,
      shadow: 0,
      marks: [
        drawPatch(SLEEVE, '#F2608C'),
        drawLabelPicture(drawStrawberry({ x: 256, y: 270, scale: 1.5, rotate: -12 }), 256, 348, 82),
        drawStroke('M172 340Q164 380 166 420', '#fff', 10, 0.5, 3),
      ],
    }),
    drawSlab(createEllipse(256, 106, 68, 24), 'milk', 'milk', {
      thickness: 10,
      marks: drawPatch(createEllipse(256, 107, 54, 16), '#FFB4C6'),
    }),
    drawStripedStraw('M266 104L280 56Q284 42 300 40L350 34', '#74B0E4'),
  ];
}
