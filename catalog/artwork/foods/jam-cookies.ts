import { drawGroundShadow, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createEllipse, createScallop } from '../kit/paths';
import { type Random } from '../kit/random';

const HEART =
  'M0 -28C16 -62 62 -50 60 -12C58 16 24 40 0 58C-24 40 -58 16 -60 -12C-62 -50 -16 -62 0 -28Z';

export function drawFood(random: Random): Drawing {
  const drawCookie = (transform: Transform): Drawing => {
    const top = transformPath(
      createScallop(random, 0, 0, 126, 126, { count: 14, jitter: 0, bulge: 0.28 }),
      transform,
    );
    const cutout = transformPath(HEART, transform);
    return [
      drawSlab(transformPath(top, { x: 3, y: 28 }), 'crimson', 'golden', {
        thickness: 16,
        texture: 'baked',
      }),
      drawSlab(top, 'dough', 'cracker', {
        thickness: 18,
        depth: 10,
        texture: 'baked',
        shadow: 0,
        marks: [
          drawStroke(transformPath(createEllipse(0, 0, 96), transform), '#fff', 26, 0.45, 9),
          drawStroke(transformPath(cutout, { y: -3 }), '#D49A4A', 11),
        ],
      }),
      drawSolid(cutout, 'crimson', { depth: 13, gloss: 0.8, shadow: 0 }),
    ];
  };
  return [
    drawGroundShadow(164, 306, 120, 26),
    drawGroundShadow(330, 452, 128),
    drawCookie({ x: 164, y: 156, rotate: -16, scaleY: 0.8 }),
    drawCookie({ x: 336, y: 294, rotate: 12, scale: 1.08, scaleY: 0.84 }),
  ];
}
