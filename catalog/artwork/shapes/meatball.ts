import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createEllipse, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createFlecks } from './flecks';

const BROWNED_MEAT: Shades = ['#CE8650', '#9C542C', '#5C2614'];

export function drawMeatball(random: Random, x: number, y: number, radius: number): Drawing {
  const area = { x, y, radiusX: radius, radiusY: radius };
  return drawSolid(
    roughenPath(random, createEllipse(x, y, radius, radius * 0.94), 2, 11),
    BROWNED_MEAT,
    {
      depth: radius * 0.42,
      texture: 'crumb',
      gloss: 0.25,
      shadow: 0.6,
      marks: [
        drawPatch(createFlecks(random, area, 28, 9), '#5C2614', 0.35, 2),
        drawPatch(createFlecks(random, area, 24, 4), '#E8AC74', 0.5, 1),
      ],
    },
  );
}
