import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createEllipse, createScallop, createTube } from '../kit/paths';
import type { Random } from '../kit/random';

export function drawFood(random: Random): Drawing {
  const lobe = { depth: 34, edge: 0.3, shadow: 0.4 };
  return [
    drawGroundShadow(256, 458, 140),
    drawSolid(createEllipse(256, 166, 112, 62), 'red', lobe),
    drawSolid(
      'M230 150C180 92 76 116 76 222C76 290 106 340 118 400C130 470 210 470 240 420Z',
      'red',
      { ...lobe, marks: drawStroke('M132 162Q102 190 108 250', '#fff', 14, 0.65, 3) },
    ),
    drawSolid(
      'M282 150C332 92 436 116 436 222C436 290 406 340 394 400C382 470 302 470 272 420Z',
      'red',
      { ...lobe, marks: drawStroke('M352 150Q384 152 398 182', '#fff', 9, 0.4, 3) },
    ),
    drawSolid(
      'M256 172C320 146 362 190 356 262C350 340 338 472 256 472C174 472 162 340 156 262C150 190 192 146 256 172Z',
      'red',
      { ...lobe, marks: drawStroke('M210 202Q186 222 194 300', '#fff', 15, 0.65, 3) },
    ),
    drawSolid(
      createScallop(random, 256, 152, 48, 22, { count: 6, jitter: 0.03, bulge: 0.22 }),
      'leaf',
      { depth: 9, shadowColor: '#7A1020' },
    ),
    drawSolid(createTube('M256 140Q250 84 292 60', 38, 28), 'leaf', { depth: 12, edge: 0.3 }),
    drawSolid(createEllipse(298, 57, 9, 15, -28), 'stalk', { depth: 3, shadow: 0 }),
  ];
}
