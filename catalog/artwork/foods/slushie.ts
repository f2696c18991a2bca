import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createTube, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { drawTakeoutCup } from '../shapes/takeoutCup';

const DOME = 'M128 166C128 24 384 24 384 166C360 208 152 208 128 166Z';
const ICE_MOUND =
  'M142 168C156 126 210 100 256 84C302 100 356 126 370 168C340 202 172 202 142 168Z';
const BLUE_LAYER = 'M120 330Q190 290 256 330Q320 366 392 316L392 500L120 500Z';

export function drawFood(random: Random): Drawing {
  const crystals = createDotPattern(scatterPoints(random, 256, 280, 130, 200, 17), 2.6);
  const frost = drawPatch(crystals, '#fff', 0.55);
  return [
    drawTakeoutCup('red', {
      depth: 10,
      texture: 'baked',
      marks: [drawPatch(BLUE_LAYER, '#2FA4F2', 1, 5), frost],
    }),
    drawSolid(DOME, 'glass', { depth: 10, shadow: 0 }),
    drawSolid(createTube('M266 120L298 30', 24), 'yellow', { depth: 8 }),
    drawSolid(roughenPath(random, ICE_MOUND, 3.5, 10), 'red', {
      texture: 'crumb',
      shadow: 0,
      marks: frost,
    }),
    drawStroke('M154 140Q168 94 214 78', '#fff', 9, 0.85, 1.5),
  ];
}
