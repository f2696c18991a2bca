import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { drawGlass } from '../kit/vessels';
import { drawGlassWithIngredient } from '../shapes/glassWithIngredient';
import { drawIceCubes } from '../shapes/iceCubes';

const DROP = 'M256 40C300 130 400 220 400 320C400 510 112 510 112 320C112 220 212 130 256 40Z';

export function drawFood(): Drawing {
  const drop = drawSolid(DROP, 'blue', {
    depth: 40,
    marks: drawStroke('M190 240Q150 310 176 370', '#fff', 24, 0.75, 3),
  });
  return drawGlassWithIngredient(drawGlass('water', { marks: drawIceCubes() }), [
    drawGroundShadow(256, 456, 130),
    drop,
  ]);
}
