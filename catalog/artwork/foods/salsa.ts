import { drawSolid, type Drawing } from '../kit/drawing';
import { getCyclicItem, transformPath } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createRectangle } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawRamekin } from '../kit/vessels';
import { drawDipSwirl } from '../shapes/dipSwirl';
import { drawDippedChip } from '../shapes/dippedChip';

const DICE_MATERIALS: Material[] = ['red', 'tomato', 'white', 'red', 'leaf', 'tomato', 'red'];

export function drawFood(random: Random): Drawing {
  const dice = scatterPoints(random, 256, 206, 156, 66, 26).map(([x, y], index) => {
    const outline = transformPath(createRectangle(random(22, 34), random(20, 28), 7), {
      x,
      y,
      rotate: random(0, 90),
      scaleY: 0.8,
    });
    return drawSolid(outline, getCyclicItem(DICE_MATERIALS, index), {
      depth: 6,
      gloss: 0.5,
      shadowColor: '#A32616',
    });
  });
  return drawRamekin('blue', [
    drawDipSwirl('tomato', { texture: 'soft' }),
    dice,
    drawDippedChip(random, '#E0452A'),
  ]);
}
