import { drawSolid, type Drawing } from '../kit/drawing';
import { drawLabelPicture } from '../kit/packages';
import { createEllipse } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawCornKernel } from '../shapes/cornKernel';
import { drawFood as drawCornCob } from './corn-on-the-cob';

export function drawFood(random: Random): Drawing {
  return [
    drawBowl('green', [
      drawSolid(createEllipse(256, 236, 180, 94), 'honey'),
      createMoundPoints(random, 40, 126).map(([x, y]) =>
        drawCornKernel({ x, y, rotate: random(-110, 110), scale: 1.06 }),
      ),
    ]),
    drawLabelPicture(drawCornCob(), 256, 382, 42),
  ];
}
