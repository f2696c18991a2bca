import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse, extrudePath } from '../kit/paths';

/** Draws one chocolate button in a colored sugar shell. */
export function drawCandyButton(
  material: Material,
  [x, y]: Point,
  radius: number,
  rotate: number,
): Drawing {
  const [light] = getShades(material);
  const transform = { x, y, rotate, scale: radius / 100 };
  const topFace = createEllipse(0, -12, 100, 66);
  return drawSolid(transformPath(extrudePath(topFace, 0, 22), transform), material, {
    depth: radius * 0.3,
    shadow: 0.5,
    shadowColor: '#6A3A34',
    marks: [
      drawPatch(transformPath(createEllipse(0, -16, 92, 56), transform), light, 0.4, radius / 16),
      drawStroke(
        transformPath('M-68 -24Q-54 -54 -10 -58', transform),
        '#fff',
        radius * 0.12,
        0.7,
        1.5,
      ),
    ],
  });
}
