import type { Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawPenneMound } from '../shapes/penne';

export function drawFood(random: Random): Drawing {
  return drawBowl('teal', drawPenneMound(random, 'pasta'));
}
