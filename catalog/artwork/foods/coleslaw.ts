import { drawSolid, type Drawing } from '../kit/drawing';
import { getCyclicItem, transformPath, type Point } from '../kit/geometry';
import type { Material, Shades } from '../kit/materials';
import { createTube } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';

const PALE_CABBAGE: Shades = ['#FFFFF4', '#F3F6D2', '#B4C27E'];
const SHRED_MATERIALS: Material[] = [
  PALE_CABBAGE,
  'stalk',
  PALE_CABBAGE,
  'carrot',
  PALE_CABBAGE,
  'white',
  ['#D69AD8', '#A856AC', '#6A2878'],
];

export function drawFood(random: Random): Drawing {
  const drawShred = ([x, y]: Point, index: number): Drawing => {
    const centerline = transformPath(`M-32 0Q0 ${Math.round(random(-26, -6))} 32 0`, {
      x,
      y,
      rotate: random(0, 360),
      scaleY: 0.7,
    });
    return drawSolid(createTube(centerline, random(9, 14)), getCyclicItem(SHRED_MATERIALS, index), {
      depth: 4,
      shadow: 0.55,
    });
  };
  return drawBowl('blue', [
    drawSolid(
      'M58 250C62 170 160 120 256 120C352 120 450 170 454 250C420 350 92 350 58 250Z',
      PALE_CABBAGE,
      { depth: 26, texture: 'soft' },
    ),
    scatterPoints(random, 256, 226, 172, 104, 16).map(drawShred),
  ]);
}
