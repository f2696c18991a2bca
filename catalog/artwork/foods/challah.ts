import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';

const EGG_GLAZE: Shades = ['#F8C466', '#D9822A', '#96441A'];
const STRAND_OUTLINE = 'M-92 0C-88 -50 66 -84 72 0C66 84 -88 50 -92 0Z';
const PLACEMENT = { x: 256, y: 250, rotate: -32, scale: 1.05 };
const STRAND_COUNT = 9;

function drawStrand(index: number): Drawing {
  const offset = (STRAND_COUNT - 1) / 2 - index;
  const side = index % 2 === 0 ? -1 : 1;
  const scale = 1.14 - offset ** 2 * 0.024;
  const transform = {
    x: offset * 43,
    y: side * (52 - offset ** 2 * 3),
    rotate: side * (42 - offset ** 2 * 1.8),
    scale,
  };
  const transformLocal = (path: Path): Path =>
    transformPath(transformPath(path, transform), PLACEMENT);
  return drawSolid(transformLocal(STRAND_OUTLINE), EGG_GLAZE, {
    depth: 22,
    gloss: 0.55,
    texture: 'baked',
    edge: 0.15,
    shadow: 0.35,
    marks: [
      drawPatch(transformLocal(createEllipse(0, 0, 60, 28)), '#B85E1C', 0.5, 10),
      drawStroke(transformLocal(STRAND_OUTLINE), '#FFEBB0', 26, 0.95, 7),
    ],
  });
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(268, 316, 216, 70, -28),
    drawSolid(transformPath(createEllipse(-6, 14, 218, 102), PLACEMENT), 'cracker', {
      depth: 22,
      texture: 'baked',
    }),
    mapRange(STRAND_COUNT, drawStrand),
  ];
}
