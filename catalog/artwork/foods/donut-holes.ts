import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { type Material } from '../kit/materials';
import { createBlob, createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { drawSalt } from '../shapes/salt';
import { drawSugarStrands } from '../shapes/sugarStrands';

const GLAZE =
  'M-82 -10C-84 -112 84 -112 82 -10C80 14 62 14 54 4C42 -2 40 34 22 32C6 30 8 8 -8 10C-22 12 -22 26 -38 24C-54 20 -48 2 -62 4Q-80 10 -82 -10Z';

export function drawFood(random: Random): Drawing {
  const drawBall = (x: number, y: number, marks: Drawing = []): Drawing =>
    drawSolid(createBlob(random, x, y, 85, 83, { count: 12, jitter: 0.02 }), 'golden', {
      depth: 28,
      texture: 'baked',
      shadow: 0.65,
      marks,
    });
  const drawSugaredBall = (x: number, y: number): Drawing =>
    drawBall(x, y, [
      drawPatch(createEllipse(x - 8, y - 38, 62, 40), '#fff', 0.85, 12),
      drawSalt(random, scatterPoints(random, x, y - 14, 74, 60, 12), 4),
    ]);
  const drawGlazedBall = (x: number, y: number, glaze: Material): Drawing => [
    drawBall(x, y),
    drawSolid(transformPath(GLAZE, { x, y }), glaze, {
      depth: 14,
      gloss: 0.6,
      marks: drawSugarStrands(random, scatterPoints(random, x, y - 36, 58, 34, 28), 6),
    }),
  ];
  return [
    drawGroundShadow(256, 444, 216, 26),
    drawGlazedBall(256, 130, 'candyPink'),
    drawSugaredBall(178, 244),
    drawGlazedBall(336, 246, 'chocolate'),
    drawGlazedBall(108, 364, 'white'),
    drawSugaredBall(404, 364),
    drawGlazedBall(256, 378, 'candyPink'),
  ];
}
