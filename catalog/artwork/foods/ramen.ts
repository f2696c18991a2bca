import { drawSolid, type Drawing } from '../kit/drawing';
import { formatPoint, mapRange, transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawChopsticks } from '../shapes/chopsticks';
import { drawSoupBowl } from '../shapes/soupBowl';

const BROTH: Shades = ['#F9CE78', '#E8A444', '#B06A1E'];

function drawWavyNoodle(length: number, transform: Transform): Drawing {
  const points = mapRange(length / 4, (index) =>
    formatPoint([index * 4, 5.5 * Math.sin(index * 0.62)]),
  );
  return drawSolid(transformPath(createTube(`M${points.join('L')}`, 11), transform), 'pasta', {
    depth: 4,
    shadow: 0.8,
    shadowColor: '#B06A1E',
    edge: 0.8,
  });
}

export function drawFood(random: Random): Drawing {
  const floatingNoodles = scatterPoints(random, 256, 240, 126, 58, 40).map(([x, y]) => {
    const rotate = random(-24, 24);
    return mapRange(3, (index) =>
      drawWavyNoodle(112, { x: x - 56, y: y + index * 11 - 12, rotate }),
    );
  });
  return drawSoupBowl('red', BROTH, [
    floatingNoodles,
    drawChopsticks('wood', { x: 186, y: 78, rotate: -4 }),
    mapRange(7, (index) =>
      drawWavyNoodle(196, { x: 240 + index * 13, y: 58 - index, rotate: 93 - index }),
    ),
    drawSolid(createEllipse(152, 246, 58, 42, -18), 'white', {
      depth: 9,
      shadow: 0.7,
      shadowColor: '#B06A1E',
    }),
    drawSolid(createEllipse(156, 244, 29, 23, -18), 'honey', { depth: 7, gloss: 0.5, shadow: 0 }),
  ]);
}
