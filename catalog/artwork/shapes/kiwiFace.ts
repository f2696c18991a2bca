import { drawPatch, drawStroke, type Drawing } from '../kit/drawing';
import { createEllipse } from '../kit/paths';
import { createRadialPattern } from './radialPattern';

/** Draws the core, rays and seeds of a cut face, centered on the origin with a radius of 120 px. */
export function drawKiwiFace(): Drawing {
  return [
    drawPatch(createEllipse(0, 0, 66), '#4F9A26', 0.55, 9),
    drawStroke(createRadialPattern('M34 0L96 0', 22), '#E2F5A2', 3.5, 0.65, 1),
    drawPatch(createEllipse(0, 0, 36, 32), '#FBFBD6', 1, 3.5),
    drawPatch(
      createRadialPattern(createEllipse(50, 0, 6.5, 3.4), 22, 8) +
        createRadialPattern(createEllipse(66, 0, 6, 3.4), 11, 8),
      '#2E2418',
    ),
  ];
}
