import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createTube } from '../kit/paths';

function drawStick(rotate: number): Drawing {
  const transform = { x: 233 + rotate * 2.6, y: 462, rotate };
  return [
    drawSolid(transformPath(createTube('M0 -10L0 -150', 24), transform), 'cracker', {
      depth: 9,
      texture: 'baked',
    }),
    drawSolid(transformPath(createTube('M0 -122L0 -410', 33), transform), 'chocolate', {
      depth: 11,
      gloss: 0.55,
    }),
  ];
}

export function drawFood(): Drawing {
  return [drawGroundShadow(232, 464, 104), [-20, 25, -9, 14, 2].map(drawStick)];
}
