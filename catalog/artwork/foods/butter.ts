import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createTube } from '../kit/paths';
import { drawPlate } from '../kit/vessels';
import { drawDairyBlock } from '../shapes/dairyBlock';

const PALE_BUTTER: Shades = ['#FFFBD2', '#FFEC8E', '#E8BC48'];
const BLADE = 'M-10 -11L120 -14C176 -16 186 26 120 26C60 26 30 14 -10 11Z';
const KNIFE_TRANSFORM = { x: 222, y: 358, rotate: 13 };

export function drawFood(): Drawing {
  return drawPlate(
    [
      drawDairyBlock(
        { x: 222, y: 166, width: 270, length: 116, height: 88, rotate: 28 },
        PALE_BUTTER,
      ),
      drawDairyBlock(
        { x: 366, y: 212, width: 22, length: 116, height: 88, rotate: 30 },
        PALE_BUTTER,
      ),
      drawDairyBlock(
        { x: 402, y: 286, width: 86, length: 100, height: 20, rotate: 40 },
        PALE_BUTTER,
      ),
      drawSolid(transformPath(BLADE, KNIFE_TRANSFORM), 'steel', { depth: 6, gloss: 0.8 }),
      drawSolid(transformPath(createTube('M-140 0L-10 0', 34, 28), KNIFE_TRANSFORM), 'nut', {
        depth: 10,
      }),
    ],
    'blue',
  );
}
