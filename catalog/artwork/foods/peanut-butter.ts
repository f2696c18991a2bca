import type { Drawing } from '../kit/drawing';
import { drawJar } from '../kit/packages';
import type { Random } from '../kit/random';
import { drawFood as drawPeanuts } from './peanuts';

export function drawFood(random: Random): Drawing {
  return drawJar({
    body: 'nut',
    lid: 'red',
    label: { color: '#3C76D6', picture: drawPeanuts(random) },
  });
}
