import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createEllipse, extrudePath, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';

const FIG_PASTE: Shades = ['#9A5236', '#6C2E22', '#421816'];
const CUT_FACE =
  'M-108 22C-108 -26 -70 -46 0 -46C70 -46 108 -26 108 22Q108 44 84 44L-84 44Q-108 44 -108 22Z';

export function drawFood(random: Random): Drawing {
  const drawBar = (x: number, y: number): Drawing => {
    const face = transformPath(CUT_FACE, { x, y, rotate: 6 });
    const seeds = scatterPoints(random, x, y, 84, 30, 15).map(([seedX, seedY]) =>
      createEllipse(seedX, seedY, 2),
    );
    const filling = transformPath(CUT_FACE, { x, y: y + 2, scale: 0.82, scaleY: 0.7, tilt: 6 });
    return [
      drawSolid(extrudePath(face, 44, -104), 'golden', {
        depth: 20,
        texture: 'baked',
        shadow: 0.6,
      }),
      drawSolid(face, 'dough', { depth: 5, texture: 'crumb', shadow: 0 }),
      drawSolid(roughenPath(random, filling, 1.6), FIG_PASTE, {
        depth: 5,
        texture: 'crumb',
        shadow: 0,
        marks: drawPatch(seeds.join(''), '#EDBA68', 0.85),
      }),
    ];
  };
  return [
    drawGroundShadow(250, 396, 216, 36, 6),
    drawBar(130, 338),
    drawBar(342, 368),
    drawBar(228, 236),
  ];
}
