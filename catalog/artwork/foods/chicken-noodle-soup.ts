import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createRectangle, createTube, extrudePath, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawSoupBowl, drawSoupSpoon } from '../shapes/soupBowl';

const BROTH: Shades = ['#FFE28A', '#F4BE48', '#C8861E'];
const CARROT_CENTERS: Point[] = [
  [196, 192],
  [118, 244],
  [276, 240],
  [384, 256],
  [216, 292],
];
const CHICKEN_CENTERS: Point[] = [
  [276, 190],
  [190, 240],
  [318, 284],
];
const CELERY_CENTERS: Point[] = [
  [146, 208],
  [236, 214],
  [334, 238],
  [156, 280],
  [266, 298],
];
const NOODLE = 'M-42 0Q-22 -22 0 0Q22 22 42 0';
const POACHED_CHICKEN: Shades = ['#FFF8EA', '#F4DFC0', '#C49A68'];
const CELERY_SLICE = 'M-12 4Q0 -12 12 4';

export function drawFood(random: Random): Drawing {
  const drawNoodle = ([x, y]: Point): Drawing =>
    drawSolid(
      transformPath(createTube(NOODLE, 16), { x, y, rotate: random(-50, 50), scaleY: 0.8 }),
      'pasta',
      { depth: 5, shadow: 0.7, shadowColor: '#B87418' },
    );
  const drawCarrot = ([x, y]: Point): Drawing =>
    drawSolid(extrudePath(createEllipse(x, y, 24, 15), 0, 5), 'carrot', {
      depth: 5,
      marks: drawPatch(createEllipse(x, y, 11, 7), '#FFC47C', 0.8, 1),
    });
  const drawChicken = ([x, y]: Point): Drawing =>
    drawSolid(
      roughenPath(
        random,
        transformPath(createRectangle(58, 36, 10), { x, y, rotate: random(-25, 25) }),
        2.5,
      ),
      POACHED_CHICKEN,
      {
        depth: 8,
        shadow: 0.7,
        marks: drawStroke(transformPath('M-18 -6L16 -8M-16 4L18 3', { x, y }), '#C49A68', 2, 0.6),
      },
    );
  const drawCelery = ([x, y]: Point): Drawing =>
    drawSolid(
      transformPath(createTube(CELERY_SLICE, 12), { x, y, rotate: random(-60, 60) }),
      'pea',
      { depth: 4 },
    );
  return drawSoupBowl('blue', BROTH, [
    drawSoupSpoon(),
    scatterPoints(random, 256, 244, 146, 60, 42).map(drawNoodle),
    CARROT_CENTERS.map(drawCarrot),
    CHICKEN_CENTERS.map(drawChicken),
    CELERY_CENTERS.map(drawCelery),
  ]);
}
