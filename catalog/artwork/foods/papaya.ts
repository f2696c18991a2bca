import { drawGroundShadow, drawPatch, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { drawFruitHalf } from '../shapes/fruitHalf';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#D8DE5A', '#8FB838', '#4C8230'];
const FLESH: Shades = ['#FFAA62', '#FF7C3A', '#DC4E1E'];
const OUTLINE =
  'M232 0C232 60 160 74 90 94C20 114 -30 124 -90 120C-170 114 -226 64 -226 0C-226 -64 -170 -114 -90 -120C-30 -124 20 -114 90 -94C160 -74 232 -60 232 0Z';

export function drawFood(random: Random): Drawing {
  const cavity = transformPath(OUTLINE, { x: -8, scale: 0.66, scaleY: 0.72 });
  const seedCenters = scatterPoints(random, -22, 0, 122, 40, 15);
  const half = drawFruitHalf({
    outline: OUTLINE,
    skin: SKIN,
    flesh: FLESH,
    fleshScale: 0.97,
    skinMarks: drawPatch(createEllipse(-70, 140, 120, 50), '#FFC630', 0.85, 22),
    fleshMarks: [
      drawStroke(OUTLINE, '#FFD25A', 28, 0.85, 7),
      drawPatch(cavity, '#D24E16', 0.9, 2),
      drawStroke(cavity, '#FFBC72', 5, 0.8, 2),
      drawPatch(createDotPattern(seedCenters, 9.5), '#33241F'),
      drawPatch(transformPath(createDotPattern(seedCenters, 2.6), { y: -4 }), '#fff', 0.55),
    ],
  });
  return [
    drawGroundShadow(236, 440, 150, 26, -8),
    transformDrawing(half, { x: 250, y: 240, rotate: -44, scale: 1.06 }),
  ];
}
