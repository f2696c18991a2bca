import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, transformPoint } from '../kit/geometry';
import { drawLabelPicture } from '../kit/packages';
import { drawSwissWedge } from '../shapes/swissWedge';

const STICK =
  'M-52 200L-52 -30C-54 -100 -112 -116 -128 -50C-134 -30 -158 -36 -154 -58C-140 -140 -66 -142 -32 -74C-36 -140 -60 -166 -96 -168C-116 -172 -112 -198 -92 -196C-50 -194 -26 -160 -18 -110L-20 -204C-18 -226 26 -226 28 -204L24 -80C50 -190 160 -180 164 -80C162 -56 134 -56 132 -80C124 -146 56 -130 52 -20L52 200Z';
const FIBERS = 'M-32 -74Q-26 -20 -28 60M-18 -110Q-10 -40 -10 30M24 -80Q22 -20 24 70M4 -190L6 -20';
const WRAPPER = 'M-62 74L-30 88L0 72L30 88L62 72L62 244L-62 244Z';
const WRAPPER_SEAL = 'M-62 222L62 222M-62 232L62 232';
const TRANSFORM = { x: 252, y: 246, rotate: 22 };

export function drawFood(): Drawing {
  return [
    drawGroundShadow(190, 474, 110, 16),
    drawSolid(transformPath(STICK, TRANSFORM), 'cream', {
      depth: 13,
      marks: drawStroke(transformPath(FIBERS, TRANSFORM), '#E2B96E', 2.5, 0.5),
    }),
    drawSolid(transformPath(WRAPPER, TRANSFORM), 'navy', {
      gloss: 0.5,
      marks: [
        drawStroke(transformPath(WRAPPER_SEAL, TRANSFORM), '#B4DBF7', 3, 0.8),
        drawLabelPicture(drawSwissWedge(), ...transformPoint([0, 152], TRANSFORM), 51),
      ],
    }),
  ];
}
