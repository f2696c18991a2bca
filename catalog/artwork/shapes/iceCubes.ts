import { drawPatch, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createRectangle } from '../kit/paths';

const CUBE = createRectangle(74, 74, 18);
const TRANSFORMS = [
  { x: 218, y: 236, rotate: -16 },
  { x: 302, y: 254, rotate: 22 },
  { x: 244, y: 326, rotate: 36 },
];

/** Draws three translucent ice cubes, as `marks` in the liquid of `drawGlass`. */
export function drawIceCubes(): Drawing {
  return TRANSFORMS.map((transform) => [
    drawPatch(transformPath(CUBE, transform), '#fff', 0.45),
    drawStroke(transformPath(CUBE, transform), '#fff', 4, 0.85),
    drawStroke(transformPath('M-22 6L-22 -14Q-22 -22 -14 -22L4 -22', transform), '#fff', 6, 0.9),
  ]);
}
