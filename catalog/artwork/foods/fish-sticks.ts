import { drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path } from '../kit/geometry';
import { createRectangle, createRoundedPolygon, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

const CUT_FACE = createRoundedPolygon(
  [
    [-31, -46],
    [31, -2],
    [31, 46],
    [-31, 2],
  ],
  16,
);
const FLAKES = mapRange(3, (index) =>
  transformPath('M2 -16Q-6 0 2 16', { x: 239 + index * 13, y: 331 + index * 9 }),
).join('');

export function drawFood(random: Random): Drawing {
  const drawStick = (x: number, y: number, length: number): Drawing => {
    const top = transformPath(createRectangle(length, 78, 18), { x, y, rotate: -42, scaleY: 0.72 });
    return drawSlab(top, 'orangeBreading', 'orangeBreading', {
      thickness: 38,
      texture: 'crumb',
      depth: 4,
      finishPath: (path) => roughenPath(random, path, 1.8),
    });
  };
  const createCutFace = (scale: number): Path => transformPath(CUT_FACE, { x: 252, y: 340, scale });
  return drawPlate([
    drawStick(172, 176, 270),
    drawStick(244, 220, 306),
    drawStick(336, 266, 230),
    drawSolid(roughenPath(random, createCutFace(1.12), 1.4), 'orangeBreading', {
      depth: 4,
      texture: 'crumb',
    }),
    drawSolid(createCutFace(0.88), 'white', {
      depth: 4,
      shadow: 0,
      marks: drawStroke(FLAKES, '#D9C7A8', 2.5, 0.8),
    }),
  ]);
}
