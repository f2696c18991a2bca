import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawCucumberFace, drawCucumberRound } from '../shapes/cucumberRound';
import { createDotPattern } from '../shapes/dotPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const CUCUMBER = 'M132 128L380 52C466 32 502 150 424 186L186 272Z';

export function drawFood(random: Random): Drawing {
  const skinMarks = [
    drawStroke('M170 146L420 72M190 186L446 104M200 230L436 150', '#8ACB62', 9, 0.5, 3),
    drawPatch(createDotPattern(scatterPoints(random, 310, 150, 170, 110, 30), 2.6), '#B9E28C', 0.6),
  ];
  return [
    drawGroundShadow(262, 426, 200, 32),
    drawSolid(CUCUMBER, 'darkGreen', { depth: 28, shadow: 0, marks: skinMarks }),
    transformDrawing(drawCucumberFace(), { x: 159, y: 200, scale: 0.77, scaleY: 0.66, tilt: 70 }),
    drawCucumberRound({ x: 382, y: 298, scaleY: 0.9, rotate: 50 }),
    drawCucumberRound({ x: 122, y: 328, scaleY: 0.88, scale: 0.98, rotate: 10 }),
    drawCucumberRound({ x: 262, y: 348, scaleY: 0.9, scale: 1.08, rotate: -30 }),
  ];
}
