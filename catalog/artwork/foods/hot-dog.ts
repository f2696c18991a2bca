import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createTube } from '../kit/paths';

const FRANKFURTER: Shades = ['#F58E66', '#D4522F', '#922818'];

export function drawFood(): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, { x: 256, y: 252, rotate: -22 });
  return [
    drawGroundShadow(284, 350, 196, 38, -22),
    drawSolid(transformLocal(createTube('M-146 -52Q0 -66 146 -52', 104)), 'golden', {
      depth: 22,
      texture: 'baked',
      shadow: 0,
      marks: drawStroke(transformLocal('M-150 -50L150 -50'), '#FFF0C4', 56, 0.9, 5),
    }),
    drawSolid(transformLocal(createTube('M-200 -4Q0 -36 200 -4', 86)), FRANKFURTER, {
      depth: 20,
      gloss: 0.7,
      shadow: 0.6,
    }),
    drawSolid(transformLocal(createTube('M-146 60Q0 74 146 60', 108)), 'golden', {
      depth: 28,
      texture: 'baked',
      marks: drawStroke(transformLocal('M-170 12Q0 20 170 12'), '#FFF0C4', 22, 0.85, 6),
    }),
  ];
}
