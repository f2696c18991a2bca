import type { Drawing } from '../kit/drawing';
import { drawGlass } from '../kit/vessels';

export function drawFood(): Drawing {
  return drawGlass('milk');
}
