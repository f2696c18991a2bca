import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, transformPoint } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createRectangle, extrudePath } from '../kit/paths';

/** (`x`, `y`) is the center of the top face. `rotate` must be between 0 and 90 degrees. */
type Block = {
  x: number;
  y: number;
  width: number;
  length: number;
  height: number;
  rotate: number;
};

/** Draws a cuboid of cheese or butter with a lit top face and a shaded right face. */
export function drawDairyBlock(block: Block, material: Material): Drawing {
  const { x, y, width, length, height, rotate } = block;
  const [light, base, shade] = getShades(material);
  const transform = { x, y, rotate, scaleY: 0.56 };
  const top = transformPath(createRectangle(width, length, 12), transform);
  const silhouette = extrudePath(top, 0, height);
  const [cornerX, cornerY] = transformPoint([width / 2, length / 2], transform);
  const rightFace = transformPath(
    `M0 ${-length}L${length} ${-length}L${length} ${height}L0 ${height}Z`,
    { x: cornerX, y: cornerY },
  );
  return drawSolid(silhouette, material, {
    depth: 8,
    shadow: 0.6,
    marks: [
      drawPatch(silhouette, base, 0.85),
      drawPatch(rightFace, shade, 0.5, 2),
      drawPatch(top, base),
      drawPatch(top, light, 0.75),
      drawStroke(top, '#fff', 3, 0.4, 1.5),
    ],
  });
}
