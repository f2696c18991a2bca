import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import {
  mapRange,
  transformPath,
  transformPoint,
  type Path,
  type Transform,
} from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { drawPlate } from '../kit/vessels';

const FLESH: Shades = ['#FFE6D4', '#FFAA84', '#E0583A'];
const TAIL: Shades = ['#FFA070', '#F4643A', '#B8321E'];
const SEGMENT_COUNT = 7;
const SEGMENT = 'M-44 -26Q-4 -56 32 -48C66 -38 66 38 32 47Q-4 50 -44 24Q-38 0 -44 -26Z';
const SEGMENT_STRIPE = 'M-10 -42Q20 -52 46 -44Q58 0 46 44';
const FIN = 'M-6 -14C30 -26 76 -28 102 0C76 26 30 24 -6 14Z';

function drawShrimp(transform: Transform): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, transform);
  const segments = mapRange(SEGMENT_COUNT, (index) => {
    const rotate = 100 + index * 32;
    const [x, y] = transformPoint([84, 0], { rotate });
    const placement = { x, y, rotate, scale: 0.56 + index * 0.085 };
    const outline = transformPath(SEGMENT, placement);
    return drawSolid(transformLocal(outline), FLESH, {
      depth: 12,
      gloss: 0.55,
      shadow: 0.4,
      edge: 0.5,
      marks: [
        drawStroke(
          transformLocal(transformPath(SEGMENT_STRIPE, placement)),
          '#F4562C',
          22,
          0.75,
          5,
        ),
        drawStroke(
          transformLocal(transformPath('M-38 -24L-38 24', placement)),
          '#FFF6EC',
          26,
          0.85,
          6,
        ),
      ],
    });
  });
  const fins = [-38, 8].map((rotate) => {
    const placement = { x: 4, y: 84, rotate };
    return drawSolid(transformLocal(transformPath(FIN, placement)), TAIL, {
      depth: 8,
      gloss: 0.4,
      marks: drawStroke(
        transformLocal(transformPath('M20 -5L78 -9M20 5L78 9', placement)),
        '#B8321E',
        2.5,
        0.5,
      ),
    });
  });
  return [fins, segments];
}

export function drawFood(): Drawing {
  return drawPlate(
    [
      drawShrimp({ x: 160, y: 240, rotate: 4, scale: 0.86 }),
      drawShrimp({ x: 356, y: 262, rotate: 14, scale: 0.86 }),
    ],
    'teal',
  );
}
