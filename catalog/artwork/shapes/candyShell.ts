import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { type Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';

/** Draws one chocolate button in a colored sugar shell. */
export function drawCandyButton(
  material: Material,
  [x, y]: Point,
  radius: number,
  rotate: number,
): Drawing {
  const highlight = transformPath('M-64 -22Q-52 -60 -10 -64', { x, y, scale: radius / 100 });
  return drawSolid(createEllipse(x, y, radius, radius * 0.92, rotate), material, {
    depth: radius * 0.22,
    shadow: 0.5,
    shadowColor: '#6A3A34',
    marks: drawStroke(highlight, '#fff', radius * 0.14, 0.7, 1.5),
  });
}
