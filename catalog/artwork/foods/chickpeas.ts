import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawBowlFiller } from '../shapes/cereal';

const CHICKPEA: Shades = ['#FCE8B4', '#EBC47C', '#B8843C'];
const CHICKPEA_OUTLINE =
  'M-7 -22Q0 -32 7 -22C18 -19 25 -10 25 2C25 32 -25 32 -25 2C-25 -10 -18 -19 -7 -22Z';

export function drawFood(random: Random): Drawing {
  const drawChickpea = ([x, y]: Point): Drawing => {
    const transform = { x, y, rotate: random(-110, 110), scale: 1.08 };
    return drawSolid(transformPath(CHICKPEA_OUTLINE, transform), CHICKPEA, {
      depth: 11,
      texture: 'soft',
      shadow: 0.7,
      marks: drawStroke(transformPath('M0 -22Q6 -10 3 4', transform), '#B8843C', 3, 0.55, 1),
    });
  };
  return drawBowl('coral', [
    drawBowlFiller(CHICKPEA),
    createMoundPoints(random, 49, 136).map(drawChickpea),
  ]);
}
