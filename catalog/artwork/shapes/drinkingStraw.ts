import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, type Path } from '../kit/geometry';
import { createTube } from '../kit/paths';

const STRIPES = mapRange(20, (index) => `M0 ${index * 36 - 200}L512 ${index * 36 + 160}`).join('');

export function drawStripedStraw(centerline: Path, stripeColor: string): Drawing {
  return drawSolid(createTube(centerline, 22), 'milk', {
    depth: 7,
    shadow: 0.25,
    marks: drawStroke(STRIPES, stripeColor, 15),
  });
}
