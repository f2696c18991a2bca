import { drawPatch, drawSlab, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createEllipse, createRectangle } from '../kit/paths';

export function drawButterPat(x: number, y: number, scale = 1): Drawing {
  const top = transformPath(createRectangle(62, 58, 12), { x, y, scale, rotate: 32, scaleY: 0.62 });
  return [
    drawPatch(createEllipse(x, y + 18 * scale, 56 * scale, 30 * scale), '#FFDD66', 0.7, 4),
    drawSlab(top, 'butter', 'butter', { thickness: 18 * scale, gloss: 0.7 }),
  ];
}
