import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createTube } from '../kit/paths';

/** Draws a leaf whose `outline` rises from the origin to about y = -200. */
export function drawVeinedLeaf(
  outline: Path,
  material: Material,
  veinColor: string,
  midribWidth = 12,
): Drawing {
  const [, , shade] = getShades(material);
  const veins =
    'M0 -24Q-34 -44 -56 -80M0 -24Q34 -44 56 -80M0 -70Q-30 -90 -48 -128M0 -70Q30 -90 48 -128M0 -116Q-18 -132 -28 -162M0 -116Q18 -132 28 -162';
  return drawSolid(outline, material, {
    depth: 18,
    shadow: 0.6,
    marks: [
      drawStroke(transformPath(veins, { y: 6 }), shade, 9, 0.3, 4),
      drawStroke(veins, veinColor, 3.5, 0.75),
      drawPatch(createTube('M0 4L0 -180', midribWidth, 2), veinColor, 0.95, 0.6),
    ],
  });
}
