import { drawPatch, drawSolid, drawStroke, scaleDrawing, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path, type Transform } from '../kit/geometry';
import { createEllipse, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate, drawRamekin } from '../kit/vessels';
import { createFlecks, drawFriedBumps } from '../shapes/flecks';

const PASTRY =
  'M-18 -108Q2 -130 20 -106C66 -66 106 -10 120 46Q128 70 104 74C50 98 -50 98 -104 72Q-128 66 -120 44C-104 -16 -62 -68 -18 -108Z';
const SEAM = 'M2 -118Q52 -30 40 88';
const CRIMPS = mapRange(9, (index) =>
  transformPath('M0 344L0 366', { y: -280, rotate: (index - 4) * 3.8 }),
).join('');

export function drawFood(random: Random): Drawing {
  const drawSamosa = (transform: Transform): Drawing => {
    const transformLocal = (path: Path): Path => transformPath(path, transform);
    const blisters = transformLocal(
      createFlecks(random, { y: 10, radiusX: 100, radiusY: 100 }, 21, 4.5),
    );
    return drawSolid(transformLocal(roughenPath(random, PASTRY, 2.2, 12)), 'golden', {
      depth: 28,
      texture: 'baked',
      shadow: 0.7,
      marks: [
        drawPatch(transformLocal(createEllipse(-16, 0, 50, 56)), '#FFDC8C', 0.7, 14),
        drawStroke(transformLocal(PASTRY), '#C06618', 20, 0.5, 7),
        drawFriedBumps(blisters),
        drawStroke(transformLocal(SEAM + CRIMPS), '#A85616', 6, 0.55, 2),
        drawStroke(transformLocal(transformPath(SEAM, { x: -6 })), '#FFE6A4', 5, 0.6, 2),
      ],
    });
  };
  return drawPlate([
    drawSamosa({ x: 330, y: 196, rotate: 12, scale: 0.96 }),
    drawSamosa({ x: 178, y: 258, rotate: -6, scale: 1.08 }),
    scaleDrawing(
      drawRamekin(
        'steel',
        drawSolid(createEllipse(256, 216, 178, 78), 'leaf', { texture: 'crumb', gloss: 0.5 }),
      ),
      { x: 364, y: 330, scale: 0.34 },
    ),
  ]);
}
