import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  scaleDrawing,
  type Drawing,
} from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createTube, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawSwissWedge } from '../shapes/swissWedge';

const WEDGE =
  'M-122 -96Q0 -156 122 -96Q130 -90 126 -82L8 134Q0 146 -8 134L-126 -82Q-130 -90 -122 -96Z';
const WRAPPED_TRANSFORM = { x: 172, y: 172, rotate: 16, scaleY: 0.74, scale: 1.08 };
const OPEN_TRANSFORM = { x: 322, y: 300, rotate: 32, scaleY: 0.66 };

export function drawFood(random: Random): Drawing {
  const foil = roughenPath(
    random,
    transformPath(WEDGE, { ...OPEN_TRANSFORM, x: 306, y: 358, scale: 1.16 }),
    5,
    16,
  );
  return [
    drawGroundShadow(170, 290, 110, 44),
    drawGroundShadow(310, 420, 150, 36, -14),
    drawSlab(transformPath(WEDGE, WRAPPED_TRANSFORM), 'steel', 'steel', {
      thickness: 62,
      gloss: 0.8,
      shadow: 0,
      marks: [
        drawPatch(transformPath(WEDGE, { ...WRAPPED_TRANSFORM, y: 168, scale: 0.92 }), '#3C76D6'),
        scaleDrawing(drawSwissWedge(), { x: 180, y: 138, scale: 0.24 }),
      ],
    }),
    drawSolid(createTube('M143 272L142 322L112 350', 15), 'red', { depth: 5 }),
    drawSolid(foil, 'steel', { depth: 6, texture: 'soft' }),
    drawSlab(transformPath(WEDGE, OPEN_TRANSFORM), 'cream', 'cream', {
      thickness: 58,
      depth: 8,
      shadowColor: '#8592A8',
    }),
  ];
}
