import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { drawTub } from '../kit/packages';
import { createEllipse, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawWholeApple } from '../shapes/wholeApple';

const PUREE: Shades = ['#FFF6BE', '#FBE188', '#DDAE42'];
const SPOON =
  'M-32 0C-36 -26 -12 -40 -8 -56L-16 -140C-16 -166 16 -166 16 -140L8 -56C12 -40 36 -26 32 0Q0 14 -32 0Z';
const MOUND =
  'M112 196C122 164 166 160 186 142C214 116 268 120 294 144C326 164 386 170 398 200C340 252 170 252 112 196Z';

export function drawFood(random: Random): Drawing {
  return drawTub({ color: '#6DBE4B', picture: drawWholeApple('red') }, [
    drawSolid(createEllipse(256, 186, 178, 62), PUREE, { depth: 6, texture: 'baked', shadow: 0 }),
    drawSolid(transformPath(SPOON, { x: 330, y: 182, rotate: 28 }), 'steel', {
      depth: 8,
      gloss: 0.9,
    }),
    drawSolid(roughenPath(random, MOUND, 2, 12), PUREE, {
      depth: 14,
      texture: 'baked',
      gloss: 0.6,
      edge: 0.2,
      shadow: 0.25,
      marks: drawStroke('M196 166Q240 188 284 168M160 198Q220 220 270 208', '#D29B38', 6, 0.45, 3),
    }),
  ]);
}
