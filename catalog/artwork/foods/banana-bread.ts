import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createEllipse, createTube } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawBananaCoin } from '../shapes/bananaCoin';
import { createSpots } from '../shapes/browning';
import type { Bread } from '../shapes/slicedBread';
import { drawSlicedLoaf } from '../shapes/slicedLoaf';

const OUTLINE =
  'M-166 -70C-150 -130 -70 -160 -16 -168L0 -154L18 -170C80 -160 150 -130 166 -70L150 150Q148 176 120 176L-120 176Q-148 176 -150 150Z';
const TOP_CRACK = 'M258 142L292 126L306 110L340 98L362 80';
const BANANA =
  'M236 420C320 412 410 380 452 310Q470 300 478 320C486 420 350 490 240 440Q228 430 236 420Z';

export function drawFood(random: Random): Drawing {
  const bread: Bread = {
    outline: OUTLINE,
    crust: ['#CE8844', '#9E5826', '#663012'],
    crumb: ['#F6D592', '#E2B064', '#B07634'],
    drawCrumbMarks: (transform) => [
      drawPatch(
        createSpots(random, transform, { radiusX: 160, spacing: 22, size: 4.5 }),
        '#74401C',
        0.7,
      ),
      drawPatch(
        createSpots(random, transform, { radiusX: 130, spacing: 70, size: 16 }),
        '#B07634',
        0.5,
        2,
      ),
    ],
  };
  return [
    drawSlicedLoaf(bread, drawStroke(TOP_CRACK, '#EDBC68', 13, 0.9, 2)),
    drawGroundShadow(366, 440, 104, 20, -14),
    drawSolid(createTube('M462 322L468 276', 20), 'olive', { depth: 6 }),
    drawSolid(BANANA, 'yellow', {
      depth: 16,
      marks: [
        drawStroke('M240 432C340 444 440 400 466 320', '#E39B0C', 4, 0.6, 1),
        drawPatch(createEllipse(234, 430, 12, 16), '#663012'),
      ],
    }),
    drawBananaCoin(random, { x: 176, y: 436, scale: 0.68, scaleY: 0.72 }),
  ];
}
