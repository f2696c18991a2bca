import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { createBlob, createEllipse, createScallop } from '../kit/paths';
import { createMoundPoints, scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawBowlFiller } from '../shapes/cereal';

export function drawFood(random: Random): Drawing {
  const drawCluster = ([x, y]: Point): Drawing => {
    const oats = scatterPoints(random, x, y, 26, 20, 17)
      .map(([oatX, oatY]) => createEllipse(oatX, oatY, 12, 7, random(0, 180)))
      .join('');
    return drawSolid(createScallop(random, x, y, 32, 26, { count: 8, jitter: 0.2 }), 'nut', {
      depth: 9,
      texture: 'baked',
      shadow: 0.9,
      marks: [
        drawPatch(transformPath(oats, { x: 1, y: 3 }), '#85481A', 0.7, 1),
        drawPatch(oats, '#F8DCA0', 0.95),
      ],
    });
  };
  const drawRaisin = ([x, y]: Point, index: number): Drawing =>
    drawSolid(
      createBlob(random, x, y, 18, 13, { rotate: random(0, 180) }),
      index % 2 === 0 ? 'darkChocolate' : 'crimson',
      { depth: 6, gloss: 0.4, texture: 'crumb' },
    );
  const drawAlmond = ([x, y]: Point): Drawing =>
    drawSolid(
      transformPath('M-28 0C-26 -22 10 -20 30 0C10 20 -26 22 -28 0Z', {
        x,
        y,
        rotate: random(-50, 50),
      }),
      'syrup',
      { depth: 8, texture: 'baked' },
    );
  return drawBowl('lilac', [
    drawBowlFiller('nut'),
    createMoundPoints(random, 54, 134).map(drawCluster),
    scatterPoints(random, 256, 220, 156, 80, 70).map(drawRaisin),
    scatterPoints(random, 256, 216, 130, 66, 104).map(drawAlmond),
  ]);
}
