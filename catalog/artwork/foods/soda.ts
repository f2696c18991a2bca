import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { createEllipse } from '../kit/paths';
import { drawStripedStraw } from '../shapes/drinkingStraw';

const CAN = 'M154 92L358 92L380 140L380 416C380 484 132 484 132 416L132 140Z';
const BUBBLES = [
  [250, 300, 44],
  [316, 236, 24],
  [206, 222, 18],
  [314, 366, 20],
  [212, 384, 25],
  [262, 196, 11],
  [344, 306, 11],
] as const;

export function drawFood(): Drawing {
  const bubbles = BUBBLES.map(([x, y, radius]) => createEllipse(x, y, radius)).join('');
  return [
    drawGroundShadow(256, 466, 134, 20),
    drawSolid(createEllipse(256, 440, 112, 42), 'steel', { depth: 10, shadow: 0 }),
    drawSolid(CAN, 'red', {
      depth: 30,
      shadow: 0,
      marks: [
        drawPatch(bubbles, '#fff', 0.3),
        drawStroke(bubbles, '#fff', 6, 0.95),
        drawStroke('M160 170L160 416', '#fff', 13, 0.5, 3),
      ],
    }),
    drawSlab(createEllipse(256, 90, 108, 36), 'steel', 'steel', {
      thickness: 9,
      marks: [
        drawStroke(createEllipse(256, 91, 94, 28), '#8592A8', 4, 0.7),
        drawPatch(createEllipse(288, 96, 32, 13), '#472A22'),
        drawStroke(createEllipse(222, 86, 27, 10, 6), '#8592A8', 7),
      ],
    }),
    drawStripedStraw('M288 94L300 52Q304 38 322 36L372 32', '#4C9BDE'),
  ];
}
