import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import {
  mapRange,
  transformPath,
  transformPoint,
  type Path,
  type Transform,
} from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import { drawPlate } from '../kit/vessels';

const BODY = 'M-160 40C-160 -140 160 -140 160 40C110 84 -110 84 -160 40Z';
const CRIMP_COUNT = 13;

function drawEmpanada(transform: Transform): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, transform);
  const crimps = mapRange(CRIMP_COUNT, (index) => {
    const rotate = 180 + (index * 180) / (CRIMP_COUNT - 1);
    const center = transformPoint([158, 0], { y: 36, rotate, scaleY: 0.86 });
    return drawSolid(transformLocal(createEllipse(...center, 31, 20, rotate + 48)), 'golden', {
      depth: 10,
      texture: 'baked',
      shadow: 0.6,
    });
  });
  return [
    drawSolid(transformLocal(BODY), 'cracker', {
      depth: 32,
      texture: 'baked',
      gloss: 0.3,
      shadow: 0.7,
      marks: [
        drawPatch(transformLocal(createEllipse(0, -6, 98, 46)), '#DC8626', 0.7, 16),
        drawStroke(transformLocal('M-78 -14Q-50 -48 0 -52'), '#FFF0C4', 12, 0.6, 5),
      ],
    }),
    crimps,
  ];
}

export function drawFood(): Drawing {
  return drawPlate(
    [
      drawEmpanada({ x: 206, y: 204, rotate: -18, scale: 0.86 }),
      drawEmpanada({ x: 284, y: 308, rotate: 8, scale: 0.92 }),
    ],
    'lilac',
  );
}
