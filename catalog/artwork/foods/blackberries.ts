import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createTube } from '../kit/paths';
import { drawBrambleBerry } from '../shapes/brambleBerry';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#6E5688', '#33203F', '#170C22'];

function drawBlackberry(transform: Transform): Drawing {
  const sepal = 'M0 -6C22 8 18 36 0 62C-18 36 -22 8 0 -6Z';
  const calyx = [
    [104, -104, 56, -56, 0].map((rotate) =>
      drawSolid(transformPath(sepal, { y: -12, rotate, scaleY: 0.75 }), 'leaf', { depth: 6 }),
    ),
    drawSolid(createTube('M0 -12Q-2 -44 10 -60', 13), 'pea', { depth: 5 }),
  ];
  return [
    drawBrambleBerry(SKIN, [4, 5, 6, 6, 5, 4, 3], transform),
    transformDrawing(calyx, transform),
  ];
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(364, 372, 84),
    drawGroundShadow(168, 452, 100),
    drawBlackberry({ x: 392, y: 132, rotate: 6, scale: 1.1 }),
    drawBlackberry({ x: 132, y: 178, rotate: -7, scale: 1.26 }),
  ];
}
