import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { getCyclicItem, transformPath, type Point } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createBlob, roughenPath } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawBowlFiller } from '../shapes/cereal';
import { drawSoupSpoon } from '../shapes/soupBowl';

const FLAKE_MATERIALS: Material[] = [
  ['#FFE28A', '#F8BC3E', '#C9761A'],
  'breading',
  ['#FFE9A0', '#FBCB58', '#D2851F'],
];

export function drawFood(random: Random): Drawing {
  const drawFlake = ([x, y]: Point, index: number): Drawing => {
    const rotate = random(-60, 60);
    const outline = createBlob(random, x, y, 40, 28, { count: 8, jitter: 0.32, rotate });
    return drawSolid(roughenPath(random, outline, 2.6, 7), getCyclicItem(FLAKE_MATERIALS, index), {
      depth: 4.5,
      texture: 'crumb',
      shadow: 0.9,
      shadowColor: '#9C4E10',
      marks: drawStroke(
        transformPath('M-18 -4Q0 10 18 -4', { x, y, rotate }),
        '#C9761A',
        14,
        0.45,
        5,
      ),
    });
  };
  return drawBowl('blue', [
    drawBowlFiller('breading'),
    drawSoupSpoon(),
    createMoundPoints(random, 48, 146).map(drawFlake),
  ]);
}
