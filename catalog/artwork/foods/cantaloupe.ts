import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createBlob, createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawMelonWedge } from '../shapes/melonWedge';
import { transformDrawing } from '../shapes/transformDrawing';

const FLESH: Shades = ['#FFC684', '#FF9F48', '#E06E22'];
const RIND: Shades = ['#D9D596', '#B4B26C', '#77803E'];

export function drawFood(random: Random): Drawing {
  const netting = scatterPoints(random, 0, 0, 210, 170, 19)
    .map(([x, y]) =>
      createBlob(random, x, y, 15, 14, { count: 5, jitter: 0.3, rotate: random(0, 90) }),
    )
    .join('');
  const net = drawStroke(netting, '#F8EFC8', 2.4, 0.8);
  const ribs = drawStroke(
    'M0 -140C-150 -110 -150 90 -50 150M0 -140C-56 -80 -56 80 -16 156M0 -140C66 -80 66 80 26 156M0 -140C160 -110 150 90 60 150',
    '#6E9146',
    8,
    0.7,
    2,
  );
  return [
    drawGroundShadow(256, 446, 160, 22),
    transformDrawing(
      drawSolid(createEllipse(0, 0, 164, 158), RIND, {
        depth: 42,
        shadow: 0,
        marks: [net, ribs, drawPatch(createEllipse(0, -138, 14, 8), '#77803E')],
      }),
      { x: 290, y: 204, rotate: 14 },
    ),
    transformDrawing(drawMelonWedge(FLESH, RIND, net), { x: 250, y: 316, rotate: 6, scale: 1.08 }),
  ];
}
