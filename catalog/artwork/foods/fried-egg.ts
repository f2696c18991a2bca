import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createEllipse, extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { RUNNY_YOLK } from '../shapes/eggYolk';

export function drawFood(random: Random): Drawing {
  const eggWhite =
    'M84 250C70 196 126 176 150 156C190 122 246 134 280 136C350 124 392 164 402 196C452 240 430 300 384 320C350 372 290 366 250 356C190 378 122 352 112 312C104 288 90 278 84 250Z';
  return drawPlate(
    [
      drawSolid(roughenPath(random, extrudePath(eggWhite, 2, 7), 4, 9), 'golden', {
        depth: 4,
        texture: 'crumb',
      }),
      drawSolid(eggWhite, 'white', {
        depth: 12,
        gloss: 0.6,
        shadow: 0.2,
        marks: drawStroke(createEllipse(254, 248, 112, 80), '#E8DCC4', 9, 0.5, 6),
      }),
      drawSolid(createEllipse(250, 232, 76, 64), RUNNY_YOLK, {
        depth: 24,
        marks: drawPatch(createEllipse(222, 202, 22, 11, -28), '#fff', 0.8, 3),
      }),
    ],
    'blue',
  );
}
