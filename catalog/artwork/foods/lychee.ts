import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { transformDrawing } from '../shapes/transformDrawing';

const SHELL: Shades = ['#FF9490', '#E8485C', '#A41E3C'];
const FLESH: Shades = ['#FFFFFF', '#FBF5EE', '#CDB9BE'];
const HALF_SHELL =
  'M-112 -4L-84 22L-62 8L-34 40L-6 22L24 44L52 16L80 26L112 -6C116 70 62 118 0 118C-62 118 -116 70 -112 -4Z';

export function drawFood(random: Random): Drawing {
  const drawShell = (outline: Path): Drawing => {
    const bumpCenters = scatterPoints(random, 0, 0, 120, 124, 19);
    return drawSolid(roughenPath(random, outline, 2.4, 8), SHELL, {
      depth: 28,
      marks: [
        drawPatch(
          transformPath(createDotPattern(bumpCenters, 10), { x: 1, y: 3 }),
          '#A41E3C',
          0.45,
          1,
        ),
        drawPatch(createDotPattern(bumpCenters, 8.5), '#F7707A', 0.85),
        drawPatch(
          transformPath(createDotPattern(bumpCenters, 2.6), { x: -1, y: -2 }),
          '#FFD0BC',
          0.8,
        ),
      ],
    });
  };
  const peeled = [
    drawSolid(createEllipse(0, -8, 102, 114), FLESH, {
      depth: 32,
      gloss: 0.9,
      shadowColor: '#A41E3C',
      marks: drawStroke(
        'M0 -116Q-50 -60 -44 20M4 -116Q50 -60 46 20M2 -116L2 20',
        '#DCCBCB',
        3,
        0.4,
        2,
      ),
    }),
    drawShell(HALF_SHELL),
  ];
  return [
    drawGroundShadow(136, 366, 90),
    drawGroundShadow(306, 462, 104),
    drawSolid(createTube('M146 150Q170 80 240 50', 13), 'cocoa', { depth: 5 }),
    drawSolid(createTube('M350 110Q300 60 228 46', 13), 'cocoa', { depth: 5 }),
    drawFruitLeaf({ x: 204, y: 68, rotate: 176, scale: 1.15 }),
    transformDrawing(drawShell(createEllipse(0, 0, 102, 108)), { x: 378, y: 200 }),
    transformDrawing(drawShell(createEllipse(0, 0, 108, 116)), { x: 138, y: 254 }),
    transformDrawing(peeled, { x: 304, y: 346, rotate: 10 }),
  ];
}
