import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Point } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createBlob, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createSpots } from '../shapes/browning';

const DOME =
  'M70 244C46 196 84 150 116 134C140 78 206 50 260 54C324 50 380 86 400 136C440 156 466 204 440 246C420 290 340 296 256 300C170 296 92 290 70 244Z';
const BAKED_BLUEBERRY: Shades = ['#7C78C4', '#4A4496', '#2C2260'];
const BERRIES: Point[] = [
  [216, 98],
  [312, 112],
  [146, 166],
  [250, 174],
  [372, 186],
  [106, 228],
  [190, 244],
  [312, 246],
];

export function drawFood(random: Random): Drawing {
  const pleats = mapRange(9, (index) => `M${120 + index * 34} 270L${160 + index * 24} 470`).join(
    '',
  );
  const stains = BERRIES.map(([x, y]) => createBlob(random, x, y + 2, 31, 27)).join('');
  return [
    drawGroundShadow(256, 452, 140, 24),
    drawSolid('M98 250L414 250L372 428C352 478 160 478 140 428Z', 'blue', {
      depth: 26,
      marks: [
        drawStroke(pleats, '#3F76B8', 7, 0.5, 1.5),
        drawStroke(transformPath(pleats, { x: 9 }), '#E9F5FF', 5, 0.55, 1.5),
      ],
    }),
    drawSolid(roughenPath(random, DOME, 3.5, 14), 'cracker', {
      depth: 34,
      texture: 'crumb',
      shadowColor: '#27508C',
      marks: [
        drawPatch(
          createSpots(
            random,
            { x: 256, y: 180 },
            { radiusX: 170, radiusY: 100, spacing: 56, size: 28 },
          ),
          '#DC8A30',
          0.45,
          8,
        ),
        drawPatch(stains, '#7F42A6', 0.5, 4),
      ],
    }),
    BERRIES.map(([x, y]) =>
      drawSolid(
        createBlob(random, x, y, random(22, 28), random(19, 23), {
          jitter: 0.05,
          rotate: random(-40, 40),
        }),
        BAKED_BLUEBERRY,
        { depth: 8, gloss: 0.25, shadow: 0 },
      ),
    ),
  ];
}
