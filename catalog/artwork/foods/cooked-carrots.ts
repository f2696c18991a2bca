import { drawPatch, drawSlab, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point, type Transform } from '../kit/geometry';
import { createEllipse, createScallop } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createRadialPattern } from '../shapes/radialPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const COIN_CENTERS: Point[] = [
  [196, 148],
  [322, 150],
  [112, 222],
  [402, 226],
  [256, 214],
  [168, 302],
  [356, 304],
  [262, 322],
];

/** Draws a slice with a radius of 66 px before `transform`. */
function drawCarrotCoin(random: Random, transform: Transform): Drawing {
  const core = createScallop(random, 0, 0, 25, 25, { count: 9, jitter: 0.04, bulge: 0.3 });
  const marks = [
    drawPatch(core, '#FFB04A', 0.85, 1),
    drawStroke(core, '#FFD08A', 3, 0.8, 0.6),
    drawPatch(createEllipse(0, 0, 8), '#F07A18', 0.7, 2),
    drawStroke(createRadialPattern('M38 0L56 0', 12), '#FFC080', 2.4, 0.6),
  ];
  return drawSlab(transformPath(createEllipse(0, 0, 66), transform), 'carrot', 'carrot', {
    thickness: 22,
    gloss: 0.55,
    shadow: 0.6,
    marks: transformDrawing(marks, transform),
  });
}

export function drawFood(random: Random): Drawing {
  return drawPlate(
    COIN_CENTERS.map(([x, y]) =>
      drawCarrotCoin(random, {
        x,
        y,
        scale: random(0.9, 1.06),
        scaleY: 0.76,
        tilt: random(-12, 12),
      }),
    ),
    'teal',
  );
}
