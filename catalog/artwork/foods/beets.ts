import { drawGroundShadow, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createBlob, createEllipse, createScallop, createTube } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawHighlight } from '../shapes/highlight';
import { transformDrawing } from '../shapes/transformDrawing';
import { drawVeinedLeaf } from '../shapes/veinedLeaf';

const SKIN: Shades = ['#C8548A', '#8E2054', '#4E0E36'];
const FLESH: Shades = ['#DC3E82', '#B01A5C', '#6C0E3E'];
const ROOT =
  'M0 -112C76 -116 128 -66 126 0C124 70 60 104 24 122Q6 136 -6 176Q-14 140 -26 122C-64 102 -124 70 -126 0C-128 -66 -76 -116 0 -112Z';

export function drawFood(random: Random): Drawing {
  const drawLeaf = (rotate: number): Drawing =>
    transformDrawing(
      [
        drawSolid(createTube('M0 10L0 -70', 17, 11), 'raspberry', { depth: 6 }),
        transformDrawing(
          drawVeinedLeaf(
            createScallop(random, 0, -100, 64, 102, { count: 11, jitter: 0.04, bulge: 0.2 }),
            'leaf',
            '#C42A62',
            16,
          ),
          { y: -60, scale: 0.64 },
        ),
      ],
      { y: -100, rotate },
    );
  const sliceTransform = { x: 372, y: 360, scaleY: 0.92 };
  const rings = [20, 44, 68, 88]
    .map((radius) => createBlob(random, 0, 0, radius, radius, { count: 14, jitter: 0.04 }))
    .join('');
  return [
    drawGroundShadow(190, 450, 100),
    drawGroundShadow(374, 464, 96),
    transformDrawing(
      [
        [-40, 42, 0].map(drawLeaf),
        drawSolid(ROOT, SKIN, {
          depth: 34,
          marks: [
            drawStroke(
              'M-104 -30Q-70 -12 -36 -12M30 30Q76 26 108 4M-76 52Q-44 68 -10 66M-44 -90Q0 -72 44 -90',
              '#E08AB0',
              3.5,
              0.45,
              1,
            ),
            drawHighlight(-62, -52, 28, 0.3),
          ],
        }),
      ],
      { x: 192, y: 304, rotate: 14, scale: 0.98 },
    ),
    drawSlab(transformPath(createEllipse(0, 0, 104), sliceTransform), FLESH, SKIN, {
      thickness: 14,
      offsetX: 10,
      gloss: 0.5,
      marks: drawStroke(transformPath(rings, sliceTransform), '#F27CAE', 6, 0.65, 1.6),
    }),
  ];
}
