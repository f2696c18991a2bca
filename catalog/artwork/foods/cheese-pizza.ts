import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import { createBlob } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';

const BASE = 'M-174 -136Q0 -208 174 -136L12 208Q0 228 -12 208Z';
const SAUCE = 'M-168 -134Q0 -200 168 -134L8 204Q0 216 -8 204Z';
const CHEESE =
  'M-150 -90C-150 -114 -122 -102 -104 -116C-84 -132 -66 -116 -44 -128C-20 -142 0 -124 24 -132C50 -138 62 -118 86 -120C110 -120 116 -104 138 -106C160 -100 140 -66 128 -44C114 -24 118 -2 100 22C92 42 104 70 88 76C76 78 72 82 62 104L12 206Q0 224 -12 206L-66 92C-70 66 -96 40 -104 8C-110 -24 -140 -54 -150 -90Z';
const CRUST =
  'M-180 -166Q0 -244 180 -166C206 -152 192 -108 162 -120Q0 -184 -162 -120C-192 -108 -206 -152 -180 -166Z';
const BLISTERS = [
  [-78, -84, 22],
  [10, -104, 15],
  [76, -70, 20],
  [-14, -34, 17],
  [38, 14, 13],
  [-34, 40, 15],
  [6, 104, 12],
  [-60, -30, 8],
] as const;

function transformSlice(path: Path): Path {
  return transformPath(path, { x: 206, y: 268, rotate: 36, scaleY: 0.84, scale: 1.08 });
}

export function drawFood(random: Random): Drawing {
  const createBlisters = (scale: number): Path =>
    BLISTERS.map(([x, y, radius]) =>
      createBlob(random, x, y, radius * scale, radius * scale * 0.7, {
        jitter: 0.35,
        rotate: random(0, 180),
      }),
    ).join('');
  const createShreds = (): Path =>
    scatterPoints(random, 0, -20, 96, 110, 44)
      .map(([x, y]) => transformPath('M-15 0Q0 -7 15 0', { x, y, rotate: random(0, 180) }))
      .join('');
  return [
    drawGroundShadow(256, 352, 200, 40, -25),
    drawSlab(transformSlice(BASE), 'dough', 'golden', {
      thickness: 22,
      texture: 'baked',
      shadow: 0,
    }),
    drawSolid(transformSlice(SAUCE), 'tomato', { depth: 4, shadow: 0, texture: 'baked' }),
    drawSolid(transformSlice(CHEESE), 'mozzarella', {
      depth: 9,
      gloss: 0.5,
      texture: 'soft',
      shadowColor: '#A32616',
      marks: [
        drawPatch(transformSlice(createBlisters(2.1)), '#F9B233', 0.55, 7),
        drawPatch(transformSlice(createBlisters(1.1)), '#EE9426', 0.45, 3),
        drawStroke(transformSlice(createShreds()), '#FFF6CC', 8, 0.7, 2),
      ],
    }),
    drawSolid(transformSlice(CRUST), 'golden', { depth: 17, texture: 'baked' }),
  ];
}
