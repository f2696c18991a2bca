import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { drawPopStick } from '../shapes/popStick';

const PLACEMENT = { x: 256, y: 254, rotate: 20 };
const BODY = 'M-92 -140C-90 -258 90 -258 92 -140L106 96Q106 124 78 124L-78 124Q-106 124 -106 96Z';
const TOP_BAND = 'M-120 -260L120 -260L120 -108Q60 -84 0 -104Q-60 -122 -120 -100Z';
const BOTTOM_BAND = 'M-120 18Q-60 -4 0 14Q60 34 120 10L120 140L-120 140Z';

export function drawFood(): Drawing {
  const grooves = transformPath('M-32 -156L-36 70M32 -156L36 70', PLACEMENT);
  return [
    drawPopStick(PLACEMENT),
    drawSolid(transformPath(BODY, PLACEMENT), 'orange', {
      depth: 22,
      gloss: 0.7,
      marks: [
        drawPatch(transformPath(TOP_BAND, PLACEMENT), '#F23C4E', 1, 3),
        drawPatch(transformPath(BOTTOM_BAND, PLACEMENT), '#FFDD3E', 1, 3),
        drawStroke(transformPath(grooves, { x: 5, y: 3 }), '#fff', 22, 0.35, 2),
        drawStroke(grooves, '#C8380C', 20, 0.3, 2),
      ],
    }),
  ];
}
