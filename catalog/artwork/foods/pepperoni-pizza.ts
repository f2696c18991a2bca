import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { createFlecks } from '../shapes/flecks';
import { drawFood as drawCheesePizza } from './cheese-pizza';

const PEPPERONI: Shades = ['#EE6A48', '#CE3826', '#8E1C16'];
const SLICE_CENTERS: Point[] = [
  [218, 160],
  [306, 204],
  [352, 268],
  [196, 250],
  [256, 300],
  [146, 346],
];

export function drawFood(random: Random): Drawing {
  const drawPepperoni = ([x, y]: Point): Drawing => {
    const area = { x, y, radiusX: 29, radiusY: 24 };
    return drawSolid(createEllipse(x, y, 36, 31), PEPPERONI, {
      depth: 6,
      gloss: 0.4,
      texture: 'baked',
      shadow: 0.6,
      marks: [
        drawPatch(createFlecks(random, area, 15, 3.4), '#FFB896', 0.75),
        drawPatch(createFlecks(random, area, 19, 3), '#8E1C16', 0.5),
      ],
    });
  };
  return [drawCheesePizza(random), SLICE_CENTERS.map(drawPepperoni)];
}
