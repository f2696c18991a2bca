import {
  clipDrawing,
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createEllipse, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createSpots } from '../shapes/browning';
import { drawGriddledMuffin, MUFFIN_DOUGH } from '../shapes/englishMuffin';

export function drawFood(random: Random): Drawing {
  const splitHalf = { x: 308, y: 300, scaleY: 0.76, tilt: -6 };
  const face = roughenPath(random, transformPath(createEllipse(0, 0, 166), splitHalf), 3.5, 12);
  const nooks = createSpots(random, splitHalf, { radiusX: 138, spacing: 36, size: 15 });
  return [
    drawGroundShadow(186, 280, 150, 38),
    drawGroundShadow(308, 424, 156, 40),
    drawGriddledMuffin(random, { x: 186, y: 150, scaleY: 0.62, scale: 1.06 }, 62),
    drawSlab(face, 'cream', MUFFIN_DOUGH, {
      thickness: 34,
      texture: 'crumb',
      marks: [
        drawStroke(face, '#CE8030', 26, 0.85, 6),
        drawPatch(
          createSpots(random, splitHalf, { radiusX: 140, spacing: 40, size: 24 }),
          '#E9A248',
          0.65,
          6,
        ),
        drawPatch(nooks, '#C48A3E'),
        clipDrawing(nooks, drawPatch(transformPath(nooks, { x: 2, y: 6 }), '#FBE6B0', 1, 2)),
      ],
    }),
  ];
}
