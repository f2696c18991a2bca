import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';

const CORN_CHIP: Shades = ['#FFE8A0', '#F6C860', '#C8842A'];
const CHEESE_SAUCE: Shades = ['#FFD24E', '#FFA716', '#DC6A08'];
const CHIP =
  'M-4 -70Q0 -76 5 -70Q30 -10 66 42Q68 50 60 50Q0 40 -60 50Q-68 50 -66 42Q-40 -16 -4 -70Z';
const SAUCE =
  'M162 200C180 164 236 178 260 160C300 150 314 182 352 188C398 200 364 232 370 254C382 296 342 304 334 274C326 252 294 262 290 290C288 336 248 334 248 296C246 266 210 262 200 282C186 312 150 296 162 268C172 244 120 228 162 200Z';
const PEPPER_CENTERS: Point[] = [
  [280, 182],
  [190, 226],
  [326, 242],
  [130, 290],
  [300, 338],
];
const TOMATO_CENTERS: Point[] = [
  [220, 184],
  [342, 196],
  [256, 236],
  [394, 270],
  [212, 316],
  [140, 206],
];

export function drawFood(random: Random): Drawing {
  const drawChip = ([x, y]: Point): Drawing => {
    const transform = { x, y, rotate: random(0, 120), scaleY: 0.86 };
    return drawSolid(transformPath(CHIP, transform), CORN_CHIP, {
      depth: 7,
      texture: 'baked',
      shadow: 0.9,
      edge: 1,
      marks: drawPatch(
        transformPath(createFlecks(random, { radiusX: 54, radiusY: 54 }, 19, 2.6), transform),
        '#A5601C',
        0.55,
      ),
    });
  };
  const drawPepperRing = ([x, y]: Point): Drawing =>
    drawSolid(createEllipse(x, y, 23, 17, random(-30, 30)), 'leaf', {
      depth: 6,
      gloss: 0.5,
      marks: [
        drawPatch(createEllipse(x, y - 1, 14, 9), '#D4E88E'),
        drawStroke(transformPath('M-12 -1L12 -1M0 -9L0 7', { x, y }), '#7CB440', 3),
      ],
    });
  const drawTomato = ([x, y]: Point): Drawing =>
    drawSolid(transformPath(createRectangle(24, 21, 6), { x, y, rotate: random(0, 90) }), 'red', {
      depth: 6,
      gloss: 0.5,
    });
  return drawPlate(
    [
      scatterPoints(random, 256, 256, 156, 96, 58).map(drawChip),
      scatterPoints(random, 256, 190, 104, 52, 70).map(drawChip),
      drawSolid(SAUCE, CHEESE_SAUCE, { depth: 11, gloss: 0.8, shadow: 0.6 }),
      PEPPER_CENTERS.map(drawPepperRing),
      TOMATO_CENTERS.map(drawTomato),
    ],
    'blue',
  );
}
