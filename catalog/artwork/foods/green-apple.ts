import { drawPatch, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { drawWholeApple } from '../shapes/wholeApple';

const SKIN: Shades = ['#D9F27E', '#93CF36', '#47922A'];

export function drawFood(random: Random): Drawing {
  const pores = createDotPattern(scatterPoints(random, 256, 310, 160, 130, 32), 2);
  return drawWholeApple(SKIN, drawPatch(pores, '#F4FBCB', 0.65));
}
