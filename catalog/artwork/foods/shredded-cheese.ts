import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { mapRange, transformPath } from '../kit/geometry';
import { createEllipse, createTube } from '../kit/paths';
import type { Random } from '../kit/random';

const GRATER = 'M290 104L412 104L456 370Q350 394 246 370Z';
const PILE = 'M50 410C90 350 140 262 216 256C290 262 350 350 392 410C330 464 110 464 50 410Z';
const SHRED = createTube('M-36 4Q0 -12 36 4', 14, 11);
const GRATER_HOLES = mapRange(20, (index) => {
  const rowIndex = Math.floor(index / 4);
  return createEllipse(351 + ((index % 4) - 1.5) * (28 + rowIndex * 3), 146 + rowIndex * 42, 7, 12);
}).join('');

export function drawFood(random: Random): Drawing {
  const drawRow = (rowIndex: number): Drawing => {
    const count = Math.min(3 + rowIndex, 10);
    return mapRange(count, (index) => {
      const x = 220 + (index - (count - 1) / 2) * 34 + random(-10, 10);
      const transform = { x, y: 262 + rowIndex * 19 + random(-10, 10), rotate: random(-65, 65) };
      return drawSolid(transformPath(SHRED, transform), random() < 0.7 ? 'cheddar' : 'butter', {
        depth: 5,
        shadow: 0.8,
      });
    });
  };
  return [
    drawGroundShadow(256, 426, 210, 44),
    drawSolid(createTube('M308 108C300 24 402 24 394 108', 22), 'teal', { depth: 8, shadow: 0 }),
    drawSolid(GRATER, 'steel', {
      depth: 18,
      shadow: 0.3,
      marks: [
        drawPatch(transformPath(GRATER_HOLES, { y: 4 }), '#fff'),
        drawPatch(GRATER_HOLES, '#5C6A84'),
      ],
    }),
    drawSolid(PILE, 'cheddar', { marks: drawPatch(PILE, '#F2A01C', 0.7) }),
    mapRange(10, drawRow),
  ];
}
