import {
  drawGroundShadow,
  drawSolid,
  drawStroke,
  scaleDrawing,
  type Drawing,
} from '../kit/drawing';
import { transformPath, transformPoint, type Transform } from '../kit/geometry';
import { createEllipse, createRectangle, createScallop, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { drawRamekin } from '../kit/vessels';
import { drawSalt } from '../shapes/salt';

export function drawFood(random: Random): Drawing {
  const drawChurro = (transform: Transform): Drawing => {
    const grooves = transformPath('M-18 -166L-18 170M2 -162L2 170M21 -166L21 170', transform);
    const sugarPoints = scatterPoints(random, 0, -30, 32, 150, 12).map((point) =>
      transformPoint(point, transform),
    );
    const starEnd = createScallop(random, 0, -166, 38, 22, { count: 8, jitter: 0, bulge: -0.4 });
    return [
      drawSolid(
        roughenPath(random, transformPath(createRectangle(70, 340, 12), transform), 1.2),
        'golden',
        {
          depth: 13,
          texture: 'crumb',
          shadow: 0.7,
          marks: [drawStroke(grooves, '#9C4E10', 7, 0.75, 2), drawSalt(random, sugarPoints, 3)],
        },
      ),
      drawSolid(transformPath(starEnd, transform), 'cracker', {
        depth: 4,
        texture: 'baked',
        shadow: 0.8,
      }),
    ];
  };
  return [
    drawGroundShadow(276, 460, 180, 22),
    drawChurro({ x: 216, y: 216, rotate: -1 }),
    drawChurro({ x: 166, y: 244, rotate: -14 }),
    drawChurro({ x: 278, y: 236, rotate: 16 }),
    drawChurro({ x: 224, y: 290, rotate: 3 }),
    drawSolid('M112 296Q220 336 328 296L300 450C286 480 154 480 140 450Z', 'milk', {
      depth: 22,
      shadow: 0,
      marks: drawStroke('M110 366Q220 412 330 366', '#EA3339', 46),
    }),
    scaleDrawing(
      drawRamekin(
        'milk',
        drawSolid(createEllipse(256, 212, 176, 78), 'chocolate', { depth: 24, gloss: 0.6 }),
      ),
      { x: 386, y: 402, scale: 0.44 },
    ),
  ];
}
