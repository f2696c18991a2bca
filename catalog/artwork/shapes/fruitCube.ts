import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createRoundedPolygon } from '../kit/paths';
import { transformDrawing } from './transformDrawing';

/** Draws a juicy cube, about 96 px wide before `transform`. */
export function drawFruitCube(material: Material, transform: Transform): Drawing {
  const [light, , shade] = getShades(material);
  const outline = createRoundedPolygon(
    [
      [0, -50],
      [48, -26],
      [46, 26],
      [0, 52],
      [-46, 26],
      [-48, -26],
    ],
    12,
  );
  const faces = [
    drawPatch('M0 -54L52 -26L0 0L-52 -26Z', light, 0.75, 1.5),
    drawPatch('M0 0L52 -26L52 30L0 56Z', shade, 0.35, 1.5),
    drawStroke('M-32 -17L-4 -2', '#fff', 4, 0.65, 1),
  ];
  return transformDrawing(
    drawSolid(outline, material, { depth: 8, shadow: 0.65, marks: faces }),
    transform,
  );
}
