import { drawSolid, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createBlob, createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { drawGlossyBean } from '../shapes/beans';
import { drawRiceGrains } from '../shapes/riceGrains';

const KIDNEY_BEAN: Shades = ['#C8604A', '#96302A', '#58161A'];

export function drawFood(random: Random): Drawing {
  return drawPlate(
    [
      drawSolid(createEllipse(184, 226, 126, 104), 'white', { depth: 30 }),
      drawRiceGrains(random, scatterPoints(random, 184, 224, 120, 100, 14)),
      drawSolid(
        createBlob(random, 334, 286, 128, 94, { count: 12, jitter: 0.06, rotate: -24 }),
        ['#C8683C', '#A04428', '#682216'],
        { depth: 9, gloss: 0.5 },
      ),
      scatterPoints(random, 336, 276, 98, 76, 27).map((point) =>
        drawGlossyBean(random, point, KIDNEY_BEAN, 1),
      ),
    ],
    'teal',
  );
}
