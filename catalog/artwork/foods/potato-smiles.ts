import { clipDrawing, drawPatch, drawSlab, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createEllipse, createTube, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

const EYES = createEllipse(-34, -28, 13, 18) + createEllipse(34, -28, 13, 18);
const MOUTH = createTube('M-52 20Q0 76 52 20', 20);

export function drawFood(random: Random): Drawing {
  const drawSmile = (transform: Transform): Drawing => {
    const cutouts = transformPath(EYES + MOUTH, transform);
    const face = transformPath(createEllipse(0, 0, 100), transform);
    return drawSlab(face, 'fry', 'breading', {
      thickness: 22,
      depth: 11,
      texture: 'baked',
      finishPath: (path) => roughenPath(random, path, 1),
      marks: [
        drawStroke(face + cutouts, '#E39528', 15, 0.5, 5),
        drawPatch(transformPath(cutouts, { y: 3 }), '#FFF3B8'),
        drawPatch(cutouts, '#C4701A'),
        clipDrawing(cutouts, drawPatch(transformPath(cutouts, { y: 8 }), '#85400F', 1, 2)),
      ],
    });
  };
  return drawPlate([
    drawSmile({ x: 256, y: 156, scaleY: 0.84 }),
    drawSmile({ x: 146, y: 278, rotate: -16, scaleY: 0.84, scale: 1.04 }),
    drawSmile({ x: 364, y: 282, rotate: 16, scaleY: 0.84, scale: 1.04 }),
  ]);
}
