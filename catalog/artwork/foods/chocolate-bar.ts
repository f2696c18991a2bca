import { drawGroundShadow, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { createRectangle } from '../kit/paths';
import { createGridPoints } from '../shapes/gridPoints';

const PLACEMENT = { x: 252, y: 248, rotate: 24, scaleY: 0.94 };
const FOIL = 'M-134 22L-96 40L-66 16L-26 42L10 18L48 44L88 16L138 36L134 96L-128 96Z';
const WRAPPER = 'M-128 72L134 72L134 200Q134 210 124 210L-118 210Q-128 210 -128 200Z';

function drawSegment([x, y]: Point): Drawing {
  const top = transformPath(
    transformPath(createRectangle(58, 56, 5), { x: x - 4, y: y - 92 }),
    PLACEMENT,
  );
  return drawSlab(top, 'chocolate', 'darkChocolate', {
    thickness: 8,
    offsetX: 4,
    depth: 6,
    gloss: 0.3,
  });
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(216, 448, 150, 22, 12),
    drawSlab(
      transformPath(createRectangle(240, 410, 10), PLACEMENT),
      'chocolate',
      'darkChocolate',
      { thickness: 10, offsetX: 8 },
    ),
    createGridPoints(3, 3, 76, 74).map(drawSegment),
    drawSolid(transformPath(FOIL, PLACEMENT), 'steel', { depth: 8, texture: 'soft', gloss: 0.7 }),
    drawSolid(transformPath(WRAPPER, { ...PLACEMENT, y: 254 }), 'red', {
      depth: 14,
      gloss: 0.35,
      marks: drawStroke(transformPath('M-130 146L136 146', PLACEMENT), '#FFD873', 30),
    }),
  ];
}
