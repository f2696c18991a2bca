import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Point } from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createSpots } from '../shapes/browning';

function drawIdli(random: Random, [x, y]: Point): Drawing {
  const outline = transformPath('M-100 6C-96 -84 96 -84 100 6C96 78 -96 78 -100 6Z', { x, y });
  return drawSolid(outline, 'white', {
    depth: 20,
    texture: 'baked',
    shadow: 0.5,
    shadowColor: '#4E6A3A',
    marks: [
      drawStroke(transformPath('M-98 8C-70 54 70 54 98 8', { x, y }), '#D9C7A8', 5, 0.6, 2),
      drawPatch(
        createSpots(random, { x, y }, { radiusX: 88, radiusY: 54, spacing: 16, size: 2.8 }),
        '#CDBA98',
        0.6,
      ),
    ],
  });
}

function drawSambarCup(random: Random): Drawing {
  const surface = { x: 350, y: 134 };
  const pieceArea = { radiusX: 58, radiusY: 24, spacing: 30, size: 9 };
  return [
    drawSolid('M262 132L438 132C436 250 264 250 262 132Z', 'steel', { depth: 18, gloss: 0.6 }),
    drawSolid(createEllipse(350, 130, 90, 46), 'steel', { depth: 4 }),
    drawSolid(createEllipse(350, 132, 78, 36), 'carrot', {
      depth: 5,
      shadow: 0,
      marks: ['#C2380C', '#FFD873'].map((color) =>
        drawPatch(createSpots(random, surface, pieceArea), color, 0.85),
      ),
    }),
  ];
}

const IDLI_CENTERS: Point[] = [
  [172, 190],
  [156, 296],
  [334, 300],
];

export function drawFood(random: Random): Drawing {
  const leafVeins = mapRange(18, (index) => `M${20 + index * 24} 400L${80 + index * 24} 120`).join(
    '',
  );
  return drawPlate(
    [
      drawSolid(createEllipse(256, 262, 212, 138), 'leaf', {
        depth: 4,
        marks: drawStroke(leafVeins, '#AAD768', 2.5, 0.5),
      }),
      drawSambarCup(random),
      IDLI_CENTERS.map((center) => drawIdli(random, center)),
    ],
    'steel',
  );
}
