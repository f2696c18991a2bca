import type { Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import type { Random } from '../kit/random';
import { drawGrapeBunch } from '../shapes/grapeBunch';

const SKIN: Shades = ['#DB7FB0', '#9E3478', '#58174F'];

export function drawFood(random: Random): Drawing {
  return drawGrapeBunch(random, { skin: SKIN, radiusX: 44, radiusY: 47, rotate: -22 });
}
