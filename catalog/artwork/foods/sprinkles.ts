import {
  drawGroundShadow,
  drawPatch,
  drawSolid,
  drawStroke,
  scaleDrawing,
  type Drawing,
} from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import { drawCap } from '../kit/packages';
import { createEllipse, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawRamekin } from '../kit/vessels';
import { createRadialPattern } from '../shapes/radialPattern';
import { drawSugarStrands } from '../shapes/sugarStrands';

const SHAKER = 'M110 110L330 110L338 400C338 466 102 466 102 400Z';
const FILLING = 'M120 170Q220 196 320 170L328 398C328 452 112 452 112 398Z';
const MOUND = 'M80 210C90 150 180 100 256 100C332 100 422 150 432 210C420 310 92 310 80 210Z';
const LID_HOLES = transformPath(createRadialPattern(createEllipse(70, 0, 15), 7), {
  x: 220,
  y: 70,
  scaleY: 0.28,
});

export function drawFood(random: Random): Drawing {
  const drawFilling = (
    outline: Path,
    centerY: number,
    radiusY: number,
    strandWidth: number,
  ): Drawing => {
    const centers = scatterPoints(random, 240, centerY, 200, radiusY, strandWidth * 1.3);
    return drawSolid(outline, 'candyPink', {
      depth: 8,
      shadow: 0,
      marks: drawSugarStrands(random, centers, strandWidth),
    });
  };
  const ramekin = drawRamekin('milk', drawFilling(roughenPath(random, MOUND, 5, 14), 196, 110, 15));
  return [
    drawGroundShadow(220, 438, 130, 22),
    drawSolid(SHAKER, 'glass', { depth: 10, shadow: 0 }),
    drawFilling(FILLING, 306, 190, 8),
    drawStroke('M134 160L130 400', '#fff', 12, 0.5, 2),
    drawCap('candyPink', 220, 70, 120, 50),
    drawPatch(LID_HOLES, '#A02E66'),
    scaleDrawing(ramekin, { x: 356, y: 392, scale: 0.54 }),
  ];
}
