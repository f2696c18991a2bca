import {
  clipDrawing,
  drawGroundShadow,
  drawPatch,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createScallop, createTube } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawHighlight } from '../shapes/highlight';
import { transformDrawing } from '../shapes/transformDrawing';
import { drawVeinedLeaf } from '../shapes/veinedLeaf';

const SKIN: Shades = ['#FF8496', '#EC2F5A', '#A6123E'];
const ROOT =
  'M0 -80C50 -82 84 -46 82 0C80 48 40 72 16 86Q4 100 4 140Q-8 104 -16 86C-40 72 -80 48 -82 0C-84 -46 -50 -82 0 -80Z';

export function drawFood(random: Random): Drawing {
  const drawLeaf = (rotate: number): Drawing =>
    transformDrawing(
      [
        drawSolid(createTube('M0 6L0 -76', 13, 10), 'stalk', { depth: 5 }),
        transformDrawing(
          drawVeinedLeaf(
            createScallop(random, 0, -100, 62, 100, { count: 9, jitter: 0.05, bulge: 0.3 }),
            'leaf',
            '#C4EA8A',
          ),
          { y: -62, scale: 0.68 },
        ),
      ],
      { y: -76, rotate },
    );
  const drawRadish = (transform: Transform): Drawing =>
    transformDrawing(
      [
        [-16, 16].map(drawLeaf),
        drawSolid(ROOT, SKIN, { depth: 26, marks: drawHighlight(-38, -36, 20, 0.6) }),
        clipDrawing(ROOT, [
          drawPatch(createEllipse(0, 112, 74, 56), '#FFF8F2', 1, 9),
          drawStroke(ROOT, '#C8688A', 3, 0.5),
        ]),
      ],
      transform,
    );
  return [
    drawGroundShadow(256, 440, 190, 26),
    drawRadish({ x: 112, y: 312, rotate: 12 }),
    drawRadish({ x: 400, y: 312, rotate: -12 }),
    drawRadish({ x: 256, y: 332, scale: 1.06 }),
  ];
}
