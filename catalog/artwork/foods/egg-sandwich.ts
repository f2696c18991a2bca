import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createRoundedPolygon, createScallop, extrudePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { RUNNY_YOLK } from '../shapes/eggYolk';
import { drawGriddledMuffin } from '../shapes/englishMuffin';

export function drawFood(random: Random): Drawing {
  const eggWhite = createScallop(random, 256, 252, 206, 76, {
    count: 11,
    jitter: 0.04,
    bulge: 0.2,
  });
  return [
    drawGroundShadow(256, 418, 190, 40),
    drawGriddledMuffin(random, { x: 256, y: 316, scale: 1.32, scaleY: 0.44 }, 48),
    drawSolid(
      createRoundedPolygon(
        [
          [36, 312],
          [240, 210],
          [478, 306],
          [380, 356],
          [170, 424],
        ],
        18,
      ),
      'cheddar',
      { depth: 8, gloss: 0.5 },
    ),
    drawSolid(extrudePath(eggWhite, 0, 20), 'white', {
      depth: 14,
      gloss: 0.5,
      shadowColor: '#B3621F',
    }),
    drawSolid(
      'M216 280C216 230 372 230 372 280C372 318 346 330 332 340C324 356 334 394 310 396C286 396 298 356 284 342C246 336 216 316 216 280Z',
      RUNNY_YOLK,
      { depth: 16, gloss: 0.8, marks: drawStroke('M240 300Q252 316 274 320', '#fff', 7, 0.7, 2) },
    ),
    drawGriddledMuffin(random, { x: 250, y: 152, scale: 1.3, scaleY: 0.46, tilt: -4 }, 44),
  ];
}
