import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createEllipse, extrudePath } from '../kit/paths';

const FISH =
  'M-94 0C-86 -54 -10 -66 44 -20C60 -34 78 -50 88 -44C98 -36 84 -14 84 0C84 14 98 36 88 44C78 50 60 34 44 20C-10 66 -86 54 -94 0Z';

function drawFish(transform: Transform): Drawing {
  return drawSolid(extrudePath(transformPath(FISH, transform), 2, 12), 'orangeBreading', {
    depth: 20,
    texture: 'baked',
    shadow: 0.65,
    marks: [
      drawPatch(transformPath(createEllipse(-22, -6, 46, 26), transform), '#FFD070', 0.55, 9),
      drawPatch(transformPath(createEllipse(-58, -10, 6), transform), '#A8480E', 0.85),
    ],
  });
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 428, 190, 28),
    drawFish({ x: 262, y: 122, rotate: 10, scale: 1.15 }),
    drawFish({ x: 138, y: 232, rotate: -14, scale: 1.15 }),
    drawFish({ x: 372, y: 250, rotate: 20, scale: 1.15 }),
    drawFish({ x: 146, y: 364, rotate: 14, scale: 1.18 }),
    drawFish({ x: 362, y: 378, rotate: -6, scale: 1.18 }),
  ];
}
