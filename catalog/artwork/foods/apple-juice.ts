import type { Drawing } from '../kit/drawing';
import { drawJuiceBox } from '../kit/packages';
import type { Random } from '../kit/random';
import { drawFood as drawRedApple } from './red-apple';

export function drawFood(random: Random): Drawing {
  return drawJuiceBox({ body: 'pea', label: { color: '#FFC93A', picture: drawRedApple(random) } });
}
