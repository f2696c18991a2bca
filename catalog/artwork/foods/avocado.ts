import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { drawFruitHalf } from '../shapes/fruitHalf';
import { drawHighlight } from '../shapes/highlight';
import { transformDrawing } from '../shapes/transformDrawing';

const FLESH: Shades = ['#FAF8B8', '#E6EE8E', '#8FBC3E'];
const OUTLINE =
  'M186 0C186 56 130 70 84 84C30 102 0 132 -60 132C-136 132 -184 72 -184 0C-184 -72 -136 -132 -60 -132C0 -132 30 -102 84 -84C130 -70 186 -56 186 0Z';

export function drawFood(): Drawing {
  const half = drawFruitHalf({
    outline: OUTLINE,
    skin: 'darkGreen',
    flesh: FLESH,
    fleshMarks: drawStroke(OUTLINE, '#8CC63F', 56, 0.9, 11),
  });
  return [
    drawGroundShadow(180, 412, 120),
    drawGroundShadow(300, 460, 130),
    drawSolid(transformPath(OUTLINE, { x: 160, y: 236, rotate: -104, scale: 0.96 }), 'darkGreen', {
      depth: 36,
      texture: 'crumb',
      shadow: 0,
    }),
    transformDrawing(half, { x: 314, y: 272, rotate: -76 }),
    drawSolid(createEllipse(302, 320, 64, 72, 14), 'beef', {
      depth: 26,
      shadow: 0.6,
      marks: drawHighlight(280, 290, 20),
    }),
  ];
}
