import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createEllipse, extrudePath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawButterPat } from '../shapes/butterPat';

function drawCrumpet(random: Random, transform: Transform): Drawing {
  const face = transformPath(createEllipse(0, 0, 150), transform);
  const circles = scatterPoints(random, 0, 0, 130, 130, 23).map(([x, y]) =>
    createEllipse(x, y, random(4.5, 9)),
  );
  const holes = transformPath(circles.join(''), transform);
  return drawSolid(extrudePath(face, 0, 56), 'dough', {
    depth: 16,
    texture: 'baked',
    shadow: 0.7,
    marks: [
      drawPatch(face, '#E9A545', 0.95, 3),
      drawPatch(transformPath(createEllipse(-10, -8, 100), transform), '#F8CE78', 0.8, 14),
      drawPatch(transformPath(holes, { y: 3 }), '#FFF0C4'),
      drawPatch(holes, '#96521A'),
    ],
  });
}

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(322, 276, 150, 40),
    drawGroundShadow(206, 420, 166, 42),
    drawCrumpet(random, { x: 324, y: 156, scaleY: 0.64, scale: 1.04 }),
    drawCrumpet(random, { x: 204, y: 284, scaleY: 0.66, scale: 1.14 }),
    drawButterPat(204, 264, 0.95),
  ];
}
