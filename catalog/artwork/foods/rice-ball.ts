import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createRoundedPolygon, samplePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawRiceGrains } from '../shapes/riceGrains';

const TRIANGLE = createRoundedPolygon(
  [
    [256, 6],
    [506, 440],
    [6, 440],
  ],
  140,
);
const SHADED_EDGE = 'M130 440L390 436Q470 420 420 300';
const SEAWEED_STRIP = 'M180 270Q256 262 332 270L338 440Q336 452 322 452L190 452Q176 452 174 440Z';

export function drawFood(random: Random): Drawing {
  const grainPoints = [1, 0.88, 0.76, 0.64, 0.52, 0.4, 0.28, 0.16].flatMap((scale) =>
    samplePath(
      transformPath(transformPath(TRIANGLE, { x: -256, y: -280 }), {
        x: 256,
        y: 280,
        scale: scale * 0.97,
      }),
      25,
    ),
  );
  return [
    drawGroundShadow(256, 442, 190, 26),
    drawSolid(TRIANGLE, 'white', { depth: 40, shadow: 0 }),
    drawRiceGrains(random, grainPoints),
    drawStroke(SHADED_EDGE, '#C9AE80', 50, 0.3, 18),
    drawSolid(SEAWEED_STRIP, 'seaweed', { depth: 10, texture: 'crumb', gloss: 0.15, shadow: 0.3 }),
  ];
}
