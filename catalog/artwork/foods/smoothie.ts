import { drawGroundShadow, drawPatch, drawSolid, scaleDrawing, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { drawStripedStraw } from '../shapes/drinkingStraw';
import { drawStrawberry } from '../shapes/strawberry';
import { drawTakeoutCup } from '../shapes/takeoutCup';
import { drawWholeBlueberry } from '../shapes/wholeBlueberry';
import { drawFood as drawBanana } from './banana';

const BERRY_BLEND: Shades = ['#F0A0CE', '#D062A6', '#94307A'];

export function drawFood(random: Random): Drawing {
  const seeds = createDotPattern(scatterPoints(random, 256, 330, 120, 140, 24), 2.4);
  return [
    drawGroundShadow(256, 468, 210, 18),
    drawTakeoutCup(BERRY_BLEND, { marks: drawPatch(seeds, '#66205C', 0.55) }),
    drawSolid(
      'M132 168C140 136 200 134 236 112C270 124 372 130 380 168C360 208 152 208 132 168Z',
      BERRY_BLEND,
      { texture: 'soft', gloss: 0.5, shadow: 0 },
    ),
    drawStripedStraw('M284 156L322 32', '#48BB55'),
    scaleDrawing(drawBanana(), { x: 378, y: 386, scale: 0.48 }),
    drawStrawberry({ x: 128, y: 404, scale: 0.58, rotate: -16 }),
    drawWholeBlueberry([204, 458], 29, -20),
    drawWholeBlueberry([260, 464], 26, 30),
  ];
}
