import type { Drawing } from '../kit/drawing';
import { getCyclicItem } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawBowlFiller, drawCerealRing } from '../shapes/cereal';

const RING_MATERIALS: Material[] = [
  'red',
  'yellow',
  'green',
  'purple',
  'orange',
  'water',
  'candyPink',
];

export function drawFood(random: Random): Drawing {
  return drawBowl('milk', [
    drawBowlFiller('peach'),
    createMoundPoints(random, 54, 136).map((point, index) =>
      drawCerealRing(random, point, getCyclicItem(RING_MATERIALS, index)),
    ),
  ]);
}
