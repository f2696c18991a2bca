import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createEllipse, extrudePath } from '../kit/paths';

const EGG_OUTLINE =
  'M0 -132C58 -132 100 -40 100 26C100 92 56 128 0 128C-56 128 -100 92 -100 26C-100 -40 -58 -132 0 -132Z';

function drawEggHalf(transform: Transform): Drawing {
  const face = transformPath(EGG_OUTLINE, transform);
  return [
    drawSolid(extrudePath(face, 4, 30), 'white', { depth: 26, shadow: 0.6 }),
    drawSolid(face, 'white', { depth: 4, shadow: 0.2 }),
    drawSolid(transformPath(createEllipse(0, 24, 62, 64), transform), 'cheddar', {
      depth: 4,
      texture: 'baked',
      shadow: 0,
    }),
  ];
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(146, 412, 104, 26),
    drawGroundShadow(356, 442, 108, 26),
    drawSolid(transformPath(EGG_OUTLINE, { x: 270, y: 180, rotate: 14, scale: 1.04 }), 'white', {
      depth: 42,
    }),
    drawEggHalf({ x: 138, y: 282, rotate: -20, scaleY: 0.88, scale: 1.06 }),
    drawEggHalf({ x: 364, y: 310, rotate: 22, scaleY: 0.88, scale: 1.1 }),
  ];
}
