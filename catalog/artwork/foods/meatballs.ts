import type { Drawing } from '../kit/drawing';
import type { Point } from '../kit/geometry';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawMeatball } from '../shapes/meatball';

const CENTERS: Point[] = [
  [198, 184],
  [322, 186],
  [128, 258],
  [386, 262],
  [258, 226],
  [196, 312],
  [318, 314],
];

export function drawFood(random: Random): Drawing {
  return drawPlate(CENTERS.map((center) => drawMeatball(random, ...center, 62)));
}
