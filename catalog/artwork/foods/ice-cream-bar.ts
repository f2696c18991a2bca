import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { drawPopStick } from '../shapes/popStick';

const PLACEMENT = { x: 256, y: 254, rotate: 24 };
const BITTEN_BAR =
  'M-108 -110C-108 -190 -60 -228 0 -228C-4 -198 14 -182 36 -184C34 -156 56 -142 76 -148C78 -126 92 -116 108 -116L112 80Q112 124 66 124L-66 124Q-112 124 -112 80Z';
const EXPOSED_CREAM =
  'M-8 -222C-6 -196 12 -180 34 -182C32 -154 54 -140 74 -146C76 -124 88 -114 102 -112L102 -70Q56 -64 42 -98Q0 -98 -6 -140Q-50 -156 -46 -212Z';

export function drawFood(): Drawing {
  return [
    drawPopStick(PLACEMENT),
    drawSolid(transformPath(BITTEN_BAR, PLACEMENT), 'chocolate', {
      depth: 28,
      marks: drawStroke(transformPath('M-76 -130Q-84 -40 -80 60', PLACEMENT), '#fff', 13, 0.4, 4),
    }),
    drawSolid(transformPath(EXPOSED_CREAM, PLACEMENT), 'cream', {
      depth: 8,
      texture: 'soft',
      shadowColor: '#30140C',
    }),
  ];
}
