import { drawPatch, drawSlab, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createScallop } from '../kit/paths';
import type { Random } from '../kit/random';
import { createRadialPattern } from './radialPattern';
import { transformDrawing } from './transformDrawing';

const FLESH: Shades = ['#FFFCE2', '#FFF1B4', '#E6BE62'];
const SIDE: Shades = ['#FFF0B0', '#F8DF8C', '#D4A548'];

/** Draws a slice with a radius of 70 px before `transform`. */
export function drawBananaCoin(random: Random, transform: Transform): Drawing {
  const outline = createScallop(random, 0, 0, 68, 68, { count: 11, jitter: 0.015, bulge: 0.14 });
  const core = [
    drawPatch(createEllipse(0, 0, 34), '#F5D878', 0.6, 7),
    drawStroke(createRadialPattern('M0 0L36 0', 3), '#DDB255', 8, 0.65, 2.5),
    drawStroke(createRadialPattern('M42 0L58 0', 14), '#EBCB74', 2, 0.4),
    drawPatch(createRadialPattern(createEllipse(19, 0, 4.6, 2.8), 6, 30), '#7A4E2A', 0.85),
  ];
  return drawSlab(transformPath(outline, transform), FLESH, SIDE, {
    thickness: 24 * (transform.scale ?? 1),
    marks: transformDrawing(core, transform),
  });
}
