import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Transform } from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { createSpots } from '../shapes/browning';
import { drawSliceOfBread, type Bread } from '../shapes/slicedBread';

function drawBaguette(transform: Transform): Drawing {
  const scores = mapRange(5, (index) => {
    const score = transformPath('M-50 0Q0 -28 50 0Q0 28 -50 0Z', {
      x: (index - 2) * 92,
      y: -8,
      rotate: -32,
    });
    return drawSolid(transformPath(score, transform), 'dough', {
      depth: 5,
      texture: 'crumb',
      shadow: 0.8,
      shadowColor: '#8A4316',
    });
  });
  return [
    drawSolid(
      transformPath(
        'M-280 0C-280 -56 -180 -60 0 -60C180 -60 280 -56 280 0C280 56 180 60 0 60C-180 60 -280 56 -280 0Z',
        transform,
      ),
      'golden',
      {
        depth: 28,
        texture: 'baked',
        marks: drawStroke(transformPath('M-230 -6L230 -6', transform), '#CE7624', 54, 0.6, 12),
      },
    ),
    scores,
  ];
}

export function drawFood(random: Random): Drawing {
  const slice: Bread = {
    outline: createEllipse(0, 0, 76, 62),
    crust: 'golden',
    crumb: 'cream',
    drawCrumbMarks: (transform) =>
      drawPatch(
        createSpots(random, transform, { radiusX: 58, radiusY: 44, spacing: 22, size: 7 }),
        '#E2B96E',
        0.6,
      ),
  };
  return [
    drawGroundShadow(254, 288, 256, 40, -41),
    drawGroundShadow(360, 440, 100, 20, -10),
    drawBaguette({ x: 246, y: 236, rotate: -42 }),
    drawSliceOfBread(slice, { x: 394, y: 326, rotate: -24 }),
    drawSliceOfBread(slice, { x: 312, y: 382, rotate: -12 }),
  ];
}
