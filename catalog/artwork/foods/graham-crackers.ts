import { drawGroundShadow, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createRectangle } from '../kit/paths';
import { drawDockedCracker } from '../shapes/dockedCracker';
import { createGridPoints } from '../shapes/gridPoints';

const GRAHAM: Shades = ['#F3C882', '#DDA257', '#A5642A'];
const SCORE_LINES = 'M-180 0L180 0M0 -98L0 98';

function drawSheet(transform: Transform): Drawing {
  const scoreLines = transformPath(SCORE_LINES, transform);
  const marks = [
    drawStroke(transformPath(scoreLines, { x: 2, y: 4 }), '#FBDFA8', 4, 0.8),
    drawStroke(scoreLines, '#96561E', 5, 0.75, 1),
  ];
  return drawDockedCracker(
    {
      outline: createRectangle(370, 200, 12),
      holes: createGridPoints(6, 4, 58, 46),
      material: GRAHAM,
      marks,
    },
    transform,
  );
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 392, 200, 40),
    drawSheet({ x: 256, y: 312, rotate: 8, scaleY: 0.8 }),
    drawSheet({ x: 258, y: 280, rotate: -3, scaleY: 0.8 }),
    drawSheet({ x: 250, y: 218, rotate: -24, scaleY: 0.9 }),
  ];
}
