import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createEllipse, createTube, roughenPath } from '../kit/paths';
import { type Random } from '../kit/random';

const SHELL =
  'M0 -142C24 -124 122 -112 124 4C124 84 66 130 0 130C-66 130 -124 84 -124 4C-122 -112 -24 -124 0 -142Z';
const KERNEL_LOBE =
  'M-88 -10C-108 -30 -88 -56 -68 -52C-68 -80 -34 -90 -20 -72C-4 -96 30 -90 36 -70C62 -82 82 -62 76 -44C104 -42 106 -10 82 -8C50 -2 30 -18 0 -4C-30 -18 -56 0 -88 -10Z';
const KERNEL_FOLDS =
  'M-68 -52Q-50 -46 -54 -30M-20 -72Q-10 -56 -24 -42M36 -70Q22 -56 32 -42M76 -44Q60 -42 56 -28M-34 -28Q0 -40 14 -26';

export function drawFood(random: Random): Drawing {
  const whole = { x: 170, y: 200, rotate: -20, scale: 1.08 };
  const half = { x: 334, y: 322, tilt: -58, scale: 1.12 };
  const furrows = transformPath(
    [44, 74, 102]
      .map((radius) => roughenPath(random, createEllipse(0, 0, radius, 126), 9, 20))
      .join(''),
    whole,
  );
  const drawLobe = (scaleY: number): Drawing =>
    drawSolid(transformPath(KERNEL_LOBE, { ...half, scaleY }), 'golden', {
      depth: 13,
      texture: 'soft',
      gloss: 0.25,
      marks: drawStroke(transformPath(KERNEL_FOLDS, { ...half, scaleY }), '#8A4316', 7, 0.75, 2),
    });
  return [
    drawGroundShadow(176, 334, 116),
    drawGroundShadow(330, 452, 120),
    drawSolid(roughenPath(random, transformPath(SHELL, whole), 2, 14), 'wheat', {
      depth: 38,
      texture: 'soft',
      marks: [
        drawStroke(furrows, '#7E4820', 6, 0.55, 2),
        drawStroke(transformPath(furrows, { x: 6, y: 3 }), '#F2D09C', 4, 0.5, 2),
      ],
    }),
    drawSolid(createTube(transformPath('M0 -134Q-14 0 0 124', whole), 20), 'wheat', {
      depth: 7,
      marks: drawStroke(transformPath('M0 -140Q-14 0 0 130', whole), '#6A3A18', 3, 0.8),
    }),
    drawSlab(transformPath(createEllipse(0, 0, 120, 106), half), 'oat', 'wheat', {
      thickness: 16,
      offsetX: 12,
      texture: 'soft',
      marks: drawPatch(transformPath(createEllipse(0, 0, 107, 93), half), '#6A3A18'),
    }),
    drawSolid(transformPath(createEllipse(0, 0, 46, 20), half), 'golden', { depth: 8 }),
    [1, -1].map(drawLobe),
  ];
}
