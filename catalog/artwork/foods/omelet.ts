import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { getCyclicItem, transformPath, type Point } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createRectangle, roughenPath, samplePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createSpots } from '../shapes/browning';

const PLACEMENT = { x: 254, y: 250, rotate: -14 };
const HALF_MOON =
  'M-204 -40C-190 -104 190 -104 204 -40C200 50 110 106 0 106C-110 106 -200 50 -204 -40Z';
const FILLING_LINE = 'M-164 22C-110 104 110 104 168 18';
const FILLING_MATERIALS: Material[] = ['tomato', 'cheddar', 'leaf', 'ham'];

export function drawFood(random: Random): Drawing {
  const topFold = { ...PLACEMENT, y: 232, scaleY: 0.88 };
  const drawFilling = ([x, y]: Point, index: number): Drawing =>
    drawSolid(
      transformPath(createRectangle(30, 28, 8), { x, y, rotate: random(0, 90) }),
      getCyclicItem(FILLING_MATERIALS, index),
      { depth: 7, gloss: 0.4 },
    );
  return drawPlate([
    drawSolid(
      roughenPath(random, transformPath(HALF_MOON, { ...PLACEMENT, y: 262 }), 3, 14),
      'egg',
      { depth: 12, texture: 'soft' },
    ),
    samplePath(transformPath(FILLING_LINE, PLACEMENT), 30).map(drawFilling),
    drawSolid(roughenPath(random, transformPath(HALF_MOON, topFold), 2.4, 16), 'egg', {
      depth: 24,
      texture: 'soft',
      shadow: 0.7,
      shadowColor: '#B3621F',
      marks: [
        drawPatch(
          createSpots(random, topFold, { radiusX: 160, radiusY: 66, spacing: 46, size: 26 }),
          '#EE9F2A',
          0.5,
          7,
        ),
        drawPatch(
          createSpots(random, topFold, { radiusX: 150, radiusY: 64, spacing: 28, size: 8 }),
          '#D9821F',
          0.4,
          2.5,
        ),
      ],
    }),
  ]);
}
