import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createTube } from '../kit/paths';
import { drawPlate } from '../kit/vessels';
import { drawGrillMarks } from '../shapes/grillMarks';

const BROWNED_CASING: Shades = ['#E0945A', '#B45C2C', '#702A14'];

function drawSausage(x: number, y: number, scale: number): Drawing {
  const transform = { x, y, scale, rotate: -16 };
  const transformLocal = (path: Path): Path => transformPath(path, transform);
  return [
    drawSolid(
      transformLocal(
        createTube('M-146 -24L-170 -38', 12, 19) + createTube('M146 -24L170 -38', 12, 19),
      ),
      BROWNED_CASING,
      { depth: 6 },
    ),
    drawSolid(transformLocal(createTube('M-128 -14Q0 46 128 -14', 78)), BROWNED_CASING, {
      depth: 20,
      gloss: 0.65,
      texture: 'baked',
      shadow: 0.6,
      marks: drawGrillMarks(5, 38, { ...transform, y: y + 8, scale: 0.86 }, '#54200E'),
    }),
  ];
}

export function drawFood(): Drawing {
  return drawPlate([
    drawSausage(232, 164, 0.94),
    drawSausage(256, 244, 1.08),
    drawSausage(286, 324, 0.98),
  ]);
}
