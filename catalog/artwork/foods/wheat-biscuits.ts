import { drawPatch, drawSlab, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createRectangle, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { createSpots } from '../shapes/browning';
import { drawSoupSpoon } from '../shapes/soupBowl';

const TOASTED_WHEAT: Shades = ['#F4D49A', '#DDAC66', '#A2682E'];

function drawWheatBiscuit(random: Random, transform: Transform): Drawing {
  const flakeArea = { radiusX: 170, radiusY: 84, spacing: 15, size: 6 };
  return drawSlab(transformPath(createRectangle(300, 148, 66), transform), TOASTED_WHEAT, 'wheat', {
    thickness: 42,
    texture: 'crumb',
    shadow: 0.7,
    finishPath: (path) => roughenPath(random, path, 2, 7),
    marks: [
      drawPatch(createSpots(random, transform, flakeArea), '#92592A', 0.55),
      drawPatch(createSpots(random, transform, flakeArea), '#F6DDAA', 0.8),
    ],
  });
}

export function drawFood(random: Random): Drawing {
  return drawBowl('blue', [
    drawSoupSpoon(),
    drawWheatBiscuit(random, { x: 168, y: 190, rotate: -76, scaleY: 0.82, scale: 0.96 }),
    drawWheatBiscuit(random, { x: 304, y: 220, rotate: -62, scaleY: 0.82, scale: 0.98 }),
  ]);
}
