import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createTube } from '../kit/paths';
import { drawPlate } from '../kit/vessels';
import { drawGrillMarks } from '../shapes/grillMarks';

const BROWNED_CASING: Shades = ['#E0945A', '#B45C2C', '#702A14'];

function drawSausage(placement: Transform): Drawing {
  const transform = { ...placement, rotate: -16 };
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
      marks: drawGrillMarks(
        5,
        38,
        { ...transform, y: (placement.y ?? 0) + 8, scale: 0.86 },
        '#54200E',
      ),
    }),
  ];
}

export function drawFood(): Drawing {
  return drawPlate(
    [
      { x: 232, y: 164, scale: 0.94 },
      { x: 256, y: 244, scale: 1.08 },
      { x: 286, y: 324, scale: 0.98 },
    ].map(drawSausage),
  );
}
