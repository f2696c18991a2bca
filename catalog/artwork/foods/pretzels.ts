import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createTube, samplePath } from '../kit/paths';
import { type Random } from '../kit/random';
import { PRETZEL_CENTERLINE, PRETZEL_CRUST } from '../shapes/pretzel';
import { drawSalt } from '../shapes/salt';

export function drawFood(random: Random): Drawing {
  const drawPretzel = (transform: Transform): Drawing => {
    const centerline = transformPath(PRETZEL_CENTERLINE, { ...transform, scale: 0.56 });
    return drawSolid(createTube(centerline, 33), PRETZEL_CRUST, {
      depth: 10,
      gloss: 0.5,
      shadow: 0.6,
      marks: drawSalt(random, samplePath(centerline, 34), 6.5),
    });
  };
  return [
    drawGroundShadow(256, 424, 206, 26),
    drawPretzel({ x: 256, y: 164, rotate: 4 }),
    drawPretzel({ x: 145, y: 324, rotate: -14 }),
    drawPretzel({ x: 367, y: 330, rotate: 16 }),
  ];
}
