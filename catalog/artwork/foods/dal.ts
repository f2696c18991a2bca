import { drawPatch, drawSolid, scaleDrawing, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createScallop, createTube } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createFlecks } from '../shapes/flecks';
import { drawSoupBowl } from '../shapes/soupBowl';

const COPPER: Shades = ['#F9C49A', '#DE8A54', '#9C4C2A'];
const TURMERIC_BROTH: Shades = ['#FBD662', '#EDB22C', '#C07E14'];
const HANDLES = ['M62 216C4 206 4 292 72 286', 'M450 216C508 206 508 292 440 286'];

export function drawFood(random: Random): Drawing {
  const lentils = scatterPoints(random, 256, 242, 182, 78, 14)
    .map((center) => createEllipse(...center, 7, 4.5, random(-40, 40)))
    .join('');
  const drawCilantro = (rotate: number): Drawing =>
    drawSolid(
      transformPath(createScallop(random, 0, -24, 14, 20, { count: 7 }), {
        x: 256,
        y: 244,
        rotate,
        scaleY: 0.8,
      }),
      'leaf',
      { depth: 5 },
    );
  const servingBowl = [
    HANDLES.map((handle) =>
      drawSolid(createTube(handle, 14), 'honey', { depth: 5, gloss: 0.7, shadow: 0 }),
    ),
    drawSoupBowl(COPPER, TURMERIC_BROTH, [
      drawPatch(
        createFlecks(random, { x: 256, y: 240, radiusX: 140, radiusY: 56 }, 48, 22),
        '#E0681A',
        0.5,
        6,
      ),
      drawPatch(transformPath(lentils, { x: 1, y: 2.5 }), '#B87412', 0.45, 1),
      drawPatch(lentils, '#FDDF80', 0.7),
      drawPatch(
        createFlecks(random, { x: 256, y: 240, radiusX: 130, radiusY: 54 }, 26, 3.2),
        '#6A3010',
        0.85,
      ),

      [-85, -5, 75].map(drawCilantro),
    ]),
  ];
  return scaleDrawing(servingBowl, { x: 256, y: 250, scale: 0.96 });
}
