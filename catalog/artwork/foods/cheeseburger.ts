import { drawSolid, type Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawBeefPatty, drawBottomBun, drawSesameSeeds, drawTopBun } from '../shapes/burger';

const CHEESE_SLICE =
  'M70 236L442 236L474 300Q478 314 462 313C420 308 384 310 350 326L262 376Q250 382 240 375L164 326C130 310 92 308 52 313Q36 314 40 300Z';

export function drawFood(random: Random): Drawing {
  return [
    drawBottomBun(),
    drawBeefPatty(random),
    drawSolid(CHEESE_SLICE, 'cheddar', {
      depth: 8,
      gloss: 0.6,
      shadow: 0.7,
      shadowColor: '#47200F',
    }),
    drawTopBun('golden', drawSesameSeeds(random)),
  ];
}
