import { drawSolid, scaleDrawing, type Drawing } from '../kit/drawing';
import { getCyclicItem } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createBlob, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawRamekin } from '../kit/vessels';
import { drawFood as drawAvocado } from './avocado';

const MOUND = 'M80 210C84 150 170 96 256 96C342 96 428 150 432 210C420 310 92 310 80 210Z';
const CHUNK_MATERIALS: Material[] = ['lime', 'stalk', 'lime', 'tomato', 'pea', 'lime'];

export function drawFood(random: Random): Drawing {
  const chunks = scatterPoints(random, 256, 192, 146, 76, 38).map((point, index) =>
    drawSolid(
      createBlob(random, ...point, 21, 15, { count: 6, jitter: 0.3, rotate: random(-40, 40) }),
      getCyclicItem(CHUNK_MATERIALS, index),
      { depth: 6, edge: 0.2 },
    ),
  );
  const dip = drawRamekin('lilac', [
    drawSolid(roughenPath(random, MOUND, 6, 16), 'lime', { depth: 26, texture: 'soft' }),
    chunks,
  ]);
  return [
    scaleDrawing(dip, { x: 226, y: 222, scale: 1 }),
    scaleDrawing(drawAvocado(), { x: 384, y: 366, scale: 0.52 }),
  ];
}
