import { type Drawing } from '../kit/drawing';
import { drawPouch } from '../kit/packages';
import { type Random } from '../kit/random';
import { drawFood as drawApple } from './red-apple';

export function drawFood(random: Random): Drawing {
  return drawPouch({
    body: 'lime',
    lid: 'red',
    label: { color: '#48BB55', picture: drawApple(random) },
  });
}
