import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, type Path } from '../kit/geometry';
import { createTube } from '../kit/paths';

const STRIPES = mapRange(20, (index) => `M0 ${index * 36 - 344}L512 ${index * 36 + 16}`).join('');

export function drawStripedStraw(centerline: Path, stripeColor: string): Drawing {
  return drawSolid(createTube(centerline, 22), 'milk', {
    depth: 7,
    shadow: 0.25,
    marks: drawStroke(STRIPES, stripeColor, 15),
  });
}

/** Draws a straw that stands in the liquid of `drawGlass`. */
export function drawGlassStraw(stripeColor: string): Drawing {
  return drawStripedStraw('M280 156L314 42Q320 22 342 18L392 10', stripeColor);
}
