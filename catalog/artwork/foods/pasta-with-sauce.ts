import type { Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawPenneMound } from '../shapes/penne';
import { drawTomatoSauce } from '../shapes/tomatoSauce';

const COATED_PASTA: Shades = ['#FFD68A', '#F9A24A', '#CC481C'];

export function drawFood(random: Random): Drawing {
  return drawBowl('lilac', [
    drawPenneMound(random, COATED_PASTA),
    drawTomatoSauce(random, 256, 180, 112),
  ]);
}
