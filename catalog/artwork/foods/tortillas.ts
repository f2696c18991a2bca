import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { mapRange, transformPath } from '../kit/geometry';
import { createBlob } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawGriddleSpots } from '../shapes/flatbread';

export function drawFood(random: Random): Drawing {
  const drawTortilla = (index: number): Drawing => {
    const transform = {
      x: 256 + random(-12, 12),
      y: 294 - index * 15,
      scaleY: 0.68,
      tilt: random(-4, 4),
    };
    const outline = transformPath(
      createBlob(random, 0, 0, 220, 220, { count: 22, jitter: 0.04 }),
      transform,
    );
    return drawSolid(outline, 'tortilla', {
      depth: 6,
      texture: 'baked',
      shadow: 0.8,
      shadowColor: '#A8763A',
      marks: drawGriddleSpots(random, transform, 196),
    });
  };
  return [drawGroundShadow(256, 360, 206, 96), mapRange(6, drawTortilla)];
}
