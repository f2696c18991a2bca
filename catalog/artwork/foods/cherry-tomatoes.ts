import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import { createTube } from '../kit/paths';
import { drawWholeTomato } from '../shapes/wholeTomato';

const PLACEMENTS: Transform[] = [
  { x: 126, y: 218, rotate: 10 },
  { x: 274, y: 196, rotate: -4 },
  { x: 410, y: 246, rotate: -16 },
  { x: 108, y: 364, rotate: -18 },
  { x: 384, y: 382, rotate: 20 },
  { x: 244, y: 346, rotate: 4 },
];
const VINE_BRANCHES = [
  'M146 144Q150 110 176 86',
  'M274 120L268 80',
  'M60 104C170 70 340 44 394 168',
];

export function drawFood(): Drawing {
  return [
    drawGroundShadow(250, 424, 204, 32, 3),
    VINE_BRANCHES.map((branch) => drawSolid(createTube(branch, 13, 11), 'pea', { depth: 5 })),
    PLACEMENTS.map((placement) => drawWholeTomato({ ...placement, scale: 0.75 })),
  ];
}
