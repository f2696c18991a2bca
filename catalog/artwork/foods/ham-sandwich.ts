import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createTube } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawSandwichHalves } from '../shapes/sandwichHalf';

const HAM_IN_SHADOW: Shades = ['#E8868A', '#D4666E', '#A84450'];
const DRAPED_SLICES = [
  'M-70 36L110 36C116 70 76 100 24 98C-24 98 -74 76 -70 36Z',
  'M-190 36L-30 36C-30 66 -70 92 -120 90C-170 88 -206 68 -190 36Z',
  'M60 36L190 36C208 64 178 88 136 88C96 88 60 66 60 36Z',
];
const HAM_FOLD =
  'M-188 48Q-156 34 -124 44Q-92 58 -62 44Q-30 34 0 44Q30 58 62 44Q92 34 124 44Q156 56 188 44';
const FILLING_BACKGROUND = 'M-184 30L184 30L184 74L-184 74Z';

function drawHam(transform: Transform): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, transform);
  return [
    drawSolid(transformLocal(FILLING_BACKGROUND), HAM_IN_SHADOW, { depth: 4, shadow: 0 }),
    DRAPED_SLICES.map(transformLocal).map((slice) =>
      drawSolid(slice, 'ham', {
        depth: 5,
        texture: 'baked',
        shadow: 0.6,
        marks: [drawStroke(slice, '#FFECE6', 16, 0.8, 1.5), drawStroke(slice, '#C8624E', 7, 0.9)],
      }),
    ),
    drawSolid(transformLocal(createTube(HAM_FOLD, 18)), 'ham', {
      depth: 6,
      shadow: 0.8,
      edge: 0.9,
    }),
  ];
}

export function drawFood(random: Random): Drawing {
  return drawSandwichHalves(random, { drawFilling: drawHam });
}
