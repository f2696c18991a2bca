import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createScallop } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPeelPores } from '../shapes/citrusFruit';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { drawHighlight } from '../shapes/highlight';
import { transformDrawing } from '../shapes/transformDrawing';

const FLESH: Shades = ['#FFC85E', '#FF9C22', '#E0620C'];
const PITH_COLOR = '#FFF1CE';
const SEGMENT =
  'M-92 -28C-60 -26 -40 -12 0 -12C40 -12 60 -26 92 -28C128 -26 92 78 0 78C-92 78 -128 -26 -92 -28Z';
const VEINS =
  'M-20 -6Q-50 4 -76 22M-10 -4Q-28 24 -40 54M2 -4Q4 28 0 62M12 -4Q32 20 42 52M22 -6Q52 2 76 22M-26 22L-54 36M3 26L18 52';
const SEGMENT_PLACEMENTS: Transform[] = [
  { x: 148, y: 262, rotate: 22, scale: 1.12 },
  { x: 366, y: 270, rotate: -28, scale: 1.12 },
  { x: 250, y: 366, rotate: -2, scale: 1.3 },
];

export function drawFood(random: Random): Drawing {
  const segment = drawSolid(SEGMENT, FLESH, {
    depth: 20,
    gloss: 0.5,
    shadow: 0.8,
    marks: [
      drawStroke(VEINS, PITH_COLOR, 2.8, 0.7, 0.6),
      drawStroke('M-84 -26Q0 2 84 -26', PITH_COLOR, 9, 0.9, 1.5),
    ],
  });
  return [
    drawGroundShadow(256, 362, 200, 30),
    drawGroundShadow(250, 462, 110),
    drawSolid(createEllipse(256, 184, 134, 112), 'carrot', {
      depth: 34,
      shadow: 0,
      marks: [drawPeelPores(random, [256, 184], 136, 'carrot'), drawHighlight(190, 134, 30, 0.4)],
    }),
    drawFruitLeaf({ x: 260, y: 94, rotate: -20, scale: 1.02 }),
    drawSolid(createScallop(random, 258, 96, 12, 8, { count: 5 }), 'pea', { depth: 4 }),
    SEGMENT_PLACEMENTS.map((placement) => transformDrawing(segment, placement)),
  ];
}
