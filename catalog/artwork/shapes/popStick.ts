import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, transformPoint, type Transform } from '../kit/geometry';
import { createTube } from '../kit/paths';

/** Draws the wooden stick of a frozen treat whose body ends near y = 120 before `transform`. */
export function drawPopStick(transform: Transform): Drawing {
  const [x, y] = transformPoint([0, 236], transform);
  return [
    drawGroundShadow(x + 30, y, 84),
    drawSolid(transformPath(createTube('M0 80L0 216', 46), transform), 'wood', {
      depth: 8,
      shadow: 0,
    }),
  ];
}
