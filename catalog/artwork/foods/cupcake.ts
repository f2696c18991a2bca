import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath } from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { STRAWBERRY_CREAM } from '../shapes/iceCreamScoop';
import { drawSugarStrands } from '../shapes/sugarStrands';

const FROSTING_TIERS = [
  'M100 246C84 200 140 174 256 170C372 166 430 196 412 242C384 304 132 310 100 246Z',
  'M138 192C124 148 180 130 256 124C330 118 386 136 376 176C356 232 166 250 138 192Z',
  'M182 138C176 104 220 92 256 88C300 82 338 96 332 124C318 168 200 186 182 138Z',
];

export function drawFood(random: Random): Drawing {
  const pleats = mapRange(9, (index) => `M${136 + index * 30} 300L${172 + index * 21} 480`).join(
    '',
  );
  return [
    drawGroundShadow(256, 462, 124, 20),
    drawSolid(createEllipse(256, 288, 152, 62), 'golden', { texture: 'baked' }),
    drawSolid('M108 300Q256 368 404 300L360 446C340 484 172 484 152 446Z', 'teal', {
      depth: 24,
      shadow: 0,
      marks: [
        drawStroke(pleats, '#2F8789', 6, 0.5, 1.5),
        drawStroke(transformPath(pleats, { x: 8 }), '#D6F7EF', 4, 0.5, 1.5),
      ],
    }),
    FROSTING_TIERS.map((tier) =>
      drawSolid(tier, STRAWBERRY_CREAM, { depth: 20, gloss: 0.4, shadow: 0.55 }),
    ),
    drawSugarStrands(random, scatterPoints(random, 256, 204, 128, 66, 42), 7),
    drawSolid(createEllipse(256, 72, 36, 34), 'red', { depth: 14, gloss: 0.8 }),
  ];
}
