import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createRectangle } from '../kit/paths';

const PROCESSED_CHEESE: Shades = ['#FFD964', '#FFBC2E', '#E5820E'];
const WRAPPER = createRectangle(372, 372, 8);
const SQUARE = createRectangle(318, 318, 14);
const FOLDED_SQUARE =
  'M-146 -159L146 -159Q159 -159 159 -146L159 30Q130 120 30 159L-146 159Q-159 159 -159 146L-159 -146Q-159 -159 -146 -159Z';
const FOLDED_CORNER = 'M159 30Q130 120 30 159C56 124 52 80 38 48Q36 36 48 38C84 50 126 54 159 30Z';
const FILM = 'M-186 -186L70 -186L-186 70Z';
const FILM_FOLD = 'M70 -186C30 -140 20 -90 22 -44C-60 -40 -130 0 -186 70Z';

function transformSlice(path: Path, rotate = -14): Path {
  return transformPath(path, { x: 256, y: 252, rotate, scaleY: 0.86 });
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(288, 408, 186, 24, -12),
    drawSolid(transformSlice(WRAPPER), 'milk', {
      depth: 6,
      shadow: 0,
      marks: drawStroke(transformSlice(createRectangle(354, 354, 4)), '#B7C6DA', 3, 0.6),
    }),
    drawSlab(transformSlice(SQUARE), PROCESSED_CHEESE, PROCESSED_CHEESE, { thickness: 7 }),
    drawSlab(transformSlice(FOLDED_SQUARE, -19), PROCESSED_CHEESE, PROCESSED_CHEESE, {
      thickness: 6,
      gloss: 0.5,
    }),
    drawSolid(transformSlice(FOLDED_CORNER, -19), 'cheddar', {
      depth: 12,
      shadow: 0.8,
      gloss: 0.5,
    }),
    drawPatch(transformSlice(FILM), '#fff', 0.3),
    drawPatch(transformSlice(FILM_FOLD), '#fff', 0.55),
    drawStroke(transformSlice(FILM_FOLD), '#fff', 3, 0.9),
  ];
}
