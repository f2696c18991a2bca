import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { drawCap } from '../kit/packages';
import { createTube, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createDotPattern } from '../shapes/dotPattern';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#AEC654', '#6E9430', '#3A5C1E'];
const BRINE: Shades = ['#F6F8C8', '#E2E896', '#A8B650'];
const JARRED_PLACEMENTS: Transform[] = [
  { x: 112, y: 282, rotate: -88 },
  { x: 282, y: 282, rotate: 92 },
  { x: 200, y: 286, rotate: -82 },
];

export function drawFood(random: Random): Drawing {
  const bumpCenters = scatterPoints(random, 0, 0, 190, 70, 32);
  const pickle = drawSolid(
    roughenPath(random, createTube('M-130 14Q0 -40 130 14', 124, 114), 2.6, 13),
    SKIN,
    {
      depth: 26,
      gloss: 0.5,
      shadow: 0.6,
      marks: [
        drawStroke('M-176 22Q0 -84 176 22M-176 34Q0 -24 176 34', '#CEDC7A', 8, 0.5, 3),
        drawPatch(
          transformPath(createDotPattern(bumpCenters, 8), { x: 1, y: 3 }),
          '#3A5C1E',
          0.55,
          1.2,
        ),
        drawPatch(createDotPattern(bumpCenters, 6.5), '#BBD264', 0.9, 0.8),
      ],
    },
  );
  return [
    drawGroundShadow(196, 430, 146, 26),
    drawGroundShadow(350, 458, 130, 22, -12),
    drawSolid(
      'M82 96L310 96L310 124C334 136 344 156 344 182L344 390C344 466 48 466 48 390L48 182C48 156 58 136 82 124Z',
      'glass',
      { depth: 10, shadow: 0 },
    ),
    drawSolid('M60 168C110 144 282 144 332 168L334 386C334 452 58 452 58 386Z', BRINE, {
      depth: 24,
      shadow: 0,
    }),
    JARRED_PLACEMENTS.map((placement) => transformDrawing(pickle, { ...placement, scale: 0.66 })),
    drawStroke('M76 190L76 380', '#fff', 12, 0.65, 2.5),
    drawCap('yellow', 196, 68, 128, 38),
    transformDrawing(pickle, { x: 348, y: 402, rotate: -20, scale: 0.74 }),
  ];
}
