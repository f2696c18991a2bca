import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { createScallop, createTube } from '../kit/paths';
import { type Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { CAKE_SLICE_TOP, drawLayerStack, type StackLayer } from '../shapes/layerStack';

const SPONGE: StackLayer = {
  material: ['#80492E', '#5C2E1C', '#36170E'],
  thickness: 34,
  texture: 'crumb',
};
const FILLING: StackLayer = { material: 'cocoa', thickness: 15 };
const GLAZE: StackLayer = { material: 'chocolate', thickness: 14 };
const ROSETTE_CENTERS: Point[] = [
  [302, 88],
  [356, 112],
  [392, 154],
];

export function drawFood(random: Random): Drawing {
  const drawRosette = ([x, y]: Point): Drawing => [
    drawSolid(createScallop(random, x, y, 32, 22, { count: 8, jitter: 0 }), 'cream', {
      depth: 10,
      shadowColor: '#36170E',
    }),
    drawSolid(
      transformPath('M-22 -4C-22 -20 -4 -20 2 -36C10 -24 24 -18 22 -4Q0 14 -22 -4Z', { x, y }),
      'cream',
      { depth: 8, gloss: 0.4 },
    ),
  ];
  return drawPlate([
    drawLayerStack(CAKE_SLICE_TOP, [GLAZE, SPONGE, FILLING, SPONGE, FILLING, SPONGE]),
    drawSolid(createTube('M426 190L426 326', 22), 'chocolate', { depth: 8 }),
    drawSolid(CAKE_SLICE_TOP, 'chocolate', {
      depth: 8,
      shadow: 0,
      marks: drawStroke('M176 190L270 128', '#fff', 12, 0.3, 6),
    }),
    ROSETTE_CENTERS.map(drawRosette),
  ]);
}
