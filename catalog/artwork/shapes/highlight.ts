import { drawPatch, type Drawing } from '../kit/drawing';
import { createEllipse } from '../kit/paths';

/** Draws the soft specular spot of a round, waxy surface. */
export function drawHighlight(x: number, y: number, radius: number, opacity = 0.55): Drawing {
  return drawPatch(createEllipse(x, y, radius, radius * 0.55, -42), '#fff', opacity, radius * 0.2);
}
