import type { Drawing } from '../kit/drawing';
import type { Random } from '../kit/random';
import { drawGrapeBunch } from '../shapes/grapeBunch';

export function drawFood(random: Random): Drawing {
  return drawGrapeBunch(random, { skin: 'lime', radiusX: 41, radiusY: 50, rotate: 22 });
}
