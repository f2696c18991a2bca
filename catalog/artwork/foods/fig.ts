import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { drawFruitHalf } from '../shapes/fruitHalf';
import { drawHighlight } from '../shapes/highlight';
import { createRadialPattern } from '../shapes/radialPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#A877B4', '#6A3A7C', '#381C4E'];
const OUTLINE =
  'M172 12C104 20 84 122 -22 122C-92 122 -128 66 -128 0C-128 -66 -92 -122 -22 -122C84 -122 104 -20 172 -12Q180 0 172 12Z';

export function drawFood(random: Random): Drawing {
  const stripes =
    'M160 0C60 -20 20 -130 -116 -40M160 0C60 -6 0 -56 -124 -10M160 0C60 6 0 56 -124 10M160 0C60 20 20 130 -116 40';
  const pulp = roughenPath(random, transformPath(OUTLINE, { x: -12, scale: 0.72 }), 3, 9);
  const seeds = createDotPattern(scatterPoints(random, -18, 0, 76, 72, 16), 3, 2.2);
  const half = drawFruitHalf({
    outline: OUTLINE,
    skin: SKIN,
    flesh: 'cream',
    fleshMarks: [
      drawPatch(createEllipse(160, 0, 40), '#B6D66A', 0.9, 10),
      drawPatch(pulp, '#E4525E', 1, 2),
      drawStroke(
        transformPath(createRadialPattern('M26 0Q50 6 78 0', 24), { x: -20 }),
        '#FFB0A0',
        3,
        0.65,
      ),
      drawPatch(createEllipse(-16, 0, 40, 20), '#9E1A38', 0.85, 8),
      drawPatch(seeds, '#FFE6A0'),
    ],
  });
  const whole = drawSolid(OUTLINE, SKIN, {
    depth: 30,
    shadow: 0,
    marks: [
      drawStroke(stripes, '#C9A0CE', 5, 0.4, 2),
      drawPatch(createEllipse(172, 0, 56, 44), '#9CC24E', 1, 14),
      drawHighlight(10, -72, 24, 0.3),
    ],
  });
  return [
    drawGroundShadow(172, 388, 116),
    drawGroundShadow(336, 458, 116),
    transformDrawing(whole, { x: 172, y: 246, rotate: -96, scale: 1.14 }),
    transformDrawing(half, { x: 336, y: 322, tilt: -78, scale: 1.08, scaleY: 0.88 }),
  ];
}
