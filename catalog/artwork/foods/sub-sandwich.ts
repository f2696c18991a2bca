import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path } from '../kit/geometry';
import { createEllipse, createTube } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawLettuceFrill } from '../shapes/lettuceFrill';

const SLASH = 'M-30 -34Q-8 -76 32 -86Q14 -48 -30 -34Z';
const HAM_FOLD =
  'M-208 40Q-176 68 -140 50Q-104 34 -70 52Q-34 70 0 52Q34 34 70 52Q104 70 140 50Q176 34 208 44';
const CHEESE_CORNER = 'M-62 10L62 10L6 66Q0 70 -6 66Z';
const ROLL_TOP =
  'M-226 -22C-228 -84 -160 -102 0 -102C160 -102 228 -84 226 -22C222 8 -222 8 -226 -22Z';
const ROLL_BOTTOM = 'M-180 56Q0 66 180 56';

export function drawFood(random: Random): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, { x: 256, y: 256, rotate: -20 });
  const slashes = mapRange(4, (index) => transformPath(SLASH, { x: index * 90 - 136 })).join('');
  return [
    drawGroundShadow(280, 356, 200, 30, -20),
    drawSolid(transformLocal(createTube(ROLL_BOTTOM, 92)), 'golden', {
      depth: 22,
      texture: 'baked',
      shadow: 0,
    }),
    drawSolid(transformLocal(createTube(HAM_FOLD, 28)), 'ham', { depth: 8, shadow: 0.7 }),
    [-140, 0, 140].map((x) =>
      drawSolid(transformLocal(transformPath(CHEESE_CORNER, { x })), 'cheddar', { depth: 5 }),
    ),
    [-170, -70, 70, 170].map((x) =>
      drawSolid(transformLocal(createEllipse(x, 20, 48, 24)), 'red', { depth: 8, gloss: 0.6 }),
    ),
    drawLettuceFrill(random, transformLocal('M-204 0Q0 12 220 0'), 27),
    drawSolid(transformLocal(ROLL_TOP), 'golden', {
      depth: 24,
      texture: 'baked',
      shadowColor: '#2F6A22',
      marks: [
        drawStroke(transformLocal(slashes), '#B3621F', 7, 0.6, 2),
        drawPatch(transformLocal(slashes), '#FFF0C4', 0.95, 1.5),
      ],
    }),
  ];
}
