import { drawPatch, drawSlab, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { createRadialPattern } from './radialPattern';
import { transformDrawing } from './transformDrawing';
import { TOMATO_SKIN } from './wholeTomato';

const FLESH: Shades = ['#FF9E80', '#F8604A', '#C62622'];

/** Draws a slice with a radius of 100 px before `transform`. */
export function drawTomatoRound(transform: Transform): Drawing {
  const chambers = createRadialPattern('M28 -6L58 -30C88 -34 88 34 58 30L28 6Q24 0 28 -6Z', 5);
  const seeds = createRadialPattern(
    [-17, 0, 17].map((rotate) => transformPath(createEllipse(59, 0, 7, 3.6), { rotate })).join(''),
    5,
  );
  const marks = [
    drawPatch(createEllipse(0, 0, 30), '#FFC0A0', 0.75, 9),
    drawPatch(chambers, '#C9241C', 0.92, 1),
    drawPatch(seeds, '#FFD56A'),
    drawStroke(createEllipse(0, 0, 99), '#E02A22', 8, 0.9, 1),
  ];
  return drawSlab(transformPath(createEllipse(0, 0, 100), transform), FLESH, TOMATO_SKIN, {
    thickness: 18 * (transform.scale ?? 1),
    gloss: 0.5,
    marks: transformDrawing(marks, transform),
  });
}
