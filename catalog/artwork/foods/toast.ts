import type { Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawToast } from '../shapes/breadSlice';

export function drawFood(random: Random): Drawing {
  return drawToast(random);
}
