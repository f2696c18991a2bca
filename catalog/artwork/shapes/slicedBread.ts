import { drawSlab, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import type { Material } from '../kit/materials';

export type Bread = {
  outline: Path;
  crust: Material;
  crumb: Material;
  drawCrumbMarks: (transform: Transform) => Drawing;
};

export function drawSliceOfBread(
  bread: Bread,
  transform: Transform,
  { thickness = 24, offsetX = 16 } = {},
): Drawing {
  const { outline, crust, crumb, drawCrumbMarks } = bread;
  const crumbOutline = transformPath(outline, { scale: 0.92 });
  return [
    drawSlab(transformPath(outline, transform), crust, crust, {
      thickness,
      offsetX,
      texture: 'baked',
      depth: 4,
    }),
    drawSolid(transformPath(crumbOutline, transform), crumb, {
      depth: 4,
      shadow: 0,
      texture: 'baked',
      marks: drawCrumbMarks(transform),
    }),
  ];
}
