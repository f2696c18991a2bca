import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { createEllipse, extrudePath } from '../kit/paths';
import { type Random } from '../kit/random';
import { drawRoundCracker } from '../shapes/dockedCracker';

export function drawFood(random: Random): Drawing {
  const drawSandwich = (x: number, y: number, scaleY: number, tilt: number): Drawing => [
    drawRoundCracker(random, { x: x - tilt, y: y + 52, scaleY, tilt }),
    drawSolid(
      extrudePath(createEllipse(x, y + 14, 108, 108 * scaleY, tilt), -tilt * 0.7, 34),
      'carrot',
      { depth: 9, gloss: 0.3 },
    ),
    drawRoundCracker(random, { x, y, scaleY, tilt }),
  ];
  return [
    drawGroundShadow(160, 324, 124, 40),
    drawGroundShadow(330, 440, 116, 22),
    drawSandwich(156, 210, 0.56, 0),
    drawSandwich(162, 134, 0.56, 0),
    drawSandwich(358, 286, 0.74, 14),
  ];
}
