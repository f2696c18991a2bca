import { drawPatch, drawSolid, drawStroke, scaleDrawing, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createSpots } from '../shapes/browning';
import { drawStrawberry } from '../shapes/strawberry';

const CREPE: Shades = ['#FFF3C8', '#FADC94', '#D49A4A'];

function drawRolledCrepe(random: Random, transform: Transform): Drawing {
  const spiral =
    'M-150 0C-142 -8 -138 10 -150 14C-166 14 -166 -20 -150 -22C-128 -22 -128 22 -146 28';
  return [
    drawSolid(transformPath(createRectangle(330, 72, 26), transform), CREPE, {
      depth: 20,
      shadow: 0.7,
      marks: [
        drawPatch(
          createSpots(random, transform, { radiusX: 160, radiusY: 30, spacing: 32, size: 20 }),
          '#E9A248',
          0.65,
          5,
        ),
        drawPatch(
          createSpots(random, transform, { radiusX: 160, radiusY: 34, spacing: 20, size: 8 }),
          '#D4882E',
          0.45,
          2.5,
        ),
        drawStroke(transformPath('M-134 -22Q10 44 160 -20', transform), '#B3621F', 3.5, 0.6, 1),
      ],
    }),
    drawSolid(transformPath(createEllipse(-148, 0, 24, 35), transform), 'cream', {
      depth: 4,
      marks: drawStroke(transformPath(spiral, transform), '#B3621F', 4.5, 0.85),
    }),
  ];
}

export function drawFood(random: Random): Drawing {
  const rolls = [
    { x: 222, y: 166, rotate: -18 },
    { x: 250, y: 234, rotate: -18, scale: 1.12 },
    { x: 284, y: 304, rotate: -18, scale: 1.08 },
  ];
  return drawPlate(
    [
      rolls.map((transform) => drawRolledCrepe(random, transform)),
      scaleDrawing(drawStrawberry({ x: 256, y: 256, rotate: 40, scale: 1 }), {
        x: 380,
        y: 336,
        scale: 0.42,
      }),
    ],
    'teal',
  );
}
