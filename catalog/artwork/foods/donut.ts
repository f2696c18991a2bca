import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createBlob, createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { createRingHole } from '../shapes/ringHole';
import { drawSugarStrands } from '../shapes/sugarStrands';

export function drawFood(random: Random): Drawing {
  const icing =
    createBlob(random, 256, 232, 204, 154, { count: 22, jitter: 0.06 }) +
    createRingHole(256, 224, 80, 54);
  const strandPoints = scatterPoints(random, 256, 230, 174, 126, 38).filter(
    ([x, y]) => Math.hypot((x - 256) / 100, (y - 224) / 74) > 1,
  );
  return [
    drawGroundShadow(256, 418, 180, 34),
    drawSolid(createEllipse(256, 258, 222, 182) + createRingHole(256, 240, 56, 30), 'golden', {
      depth: 32,
      texture: 'baked',
      marks: drawStroke('M46 296C110 442 402 442 466 296', '#FFE9B8', 16, 0.6, 6),
    }),
    drawSolid(icing, 'candyPink', {
      depth: 20,
      gloss: 0.65,
      shadowColor: '#B3621F',
      marks: drawSugarStrands(random, strandPoints, 9),
    }),
  ];
}
