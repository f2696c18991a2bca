import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createBlob, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawSoupSpoon } from '../shapes/soupBowl';

const PORRIDGE: Shades = ['#FFF4DA', '#F2DCAE', '#C4985A'];
const MOUND = 'M58 250C56 180 150 132 250 130C350 130 456 180 454 250C420 350 92 350 58 250Z';

export function drawFood(random: Random): Drawing {
  const drawOat = ([x, y]: Point, index: number): Drawing => {
    const transform = { x, y, rotate: random(-70, 70), scaleY: 0.8 };
    const flake = transformPath(createBlob(random, 0, 0, 18, 13), transform);
    return drawSolid(flake, index % 3 === 0 ? 'oat' : PORRIDGE, {
      depth: 5,
      edge: 0.1,
      shadow: 0.55,
      marks: drawStroke(transformPath('M-11 0L11 0', transform), '#C0925A', 2.5, random(0.3, 0.8)),
    });
  };
  return drawBowl('teal', [
    drawSoupSpoon(),
    drawSolid(roughenPath(random, MOUND, 4, 14), PORRIDGE, {
      depth: 24,
      texture: 'soft',
      gloss: 0.4,
    }),
    scatterPoints(random, 256, 232, 180, 92, 23).map(drawOat),
  ]);
}
