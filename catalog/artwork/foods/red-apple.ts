import { drawPatch, drawStroke, type Drawing } from '../kit/drawing';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { drawWholeApple } from '../shapes/wholeApple';

const STREAKS =
  'M200 214Q160 300 200 410M240 230Q228 300 240 380M296 224Q326 310 298 420M340 200Q396 280 350 400M150 250Q138 310 164 370';

export function drawFood(random: Random): Drawing {
  return drawWholeApple('red', [
    drawPatch(createEllipse(270, 160, 86, 42), '#FFC95E', 0.55, 20),
    drawStroke(STREAKS, '#C4182E', 12, 0.3, 6),
    drawPatch(
      createDotPattern(scatterPoints(random, 256, 310, 160, 130, 36), 1.8),
      '#FFD9A0',
      0.55,
    ),
  ]);
}
