import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { formatPoint, transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import {
  createRoundedPolygon,
  createTube,
  extrudePath,
  roughenPath,
  samplePath,
} from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';
import { drawTomatoSauce } from '../shapes/tomatoSauce';

const TOP = createRoundedPolygon(
  [
    [84, 164],
    [284, 98],
    [432, 166],
    [232, 246],
  ],
  22,
);
const FRONT_EDGE = 'M88 168L222 240Q232 245 244 241L428 168';
const MEAT_SAUCE: Shades = ['#E8643A', '#BE3A1E', '#7E2212'];
const MELTED_CHEESE =
  'M86 160L272 98Q286 94 300 100L426 158C440 168 432 184 416 186C400 190 404 216 386 216C370 216 368 206 350 212C322 222 326 256 304 254C286 252 286 240 264 246C240 256 220 252 204 240C186 228 184 248 168 240C152 230 160 212 140 202C116 190 66 180 86 160Z';

export function drawFood(random: Random): Drawing {
  const drawLayer = (offsetY: number): Drawing => {
    const ruffle = samplePath(FRONT_EDGE, 6).map(([x, y]) =>
      formatPoint([x, y + offsetY + 4 * Math.sin(x / 7 + offsetY)]),
    );
    return [
      drawSolid(createTube(`M${ruffle.join('L')}`, 17), 'pasta', {
        depth: 6,
        shadow: 0.6,
        shadowColor: '#7E2212',
      }),
      drawSolid(
        roughenPath(random, createTube(transformPath(FRONT_EDGE, { y: offsetY - 21 }), 22), 3.5),
        MEAT_SAUCE,
        { depth: 7, texture: 'crumb', edge: 0.2, shadow: 0.2 },
      ),
    ];
  };
  const topArea = { x: 258, y: 168, radiusX: 140, radiusY: 58 };
  return drawPlate([
    drawTomatoSauce(random, 258, 294, 170),
    drawSolid(extrudePath(TOP, 0, 124), MEAT_SAUCE),
    [126, 86, 46].map(drawLayer),
    drawSolid(MELTED_CHEESE, 'mozzarella', {
      depth: 10,
      gloss: 0.5,
      texture: 'soft',
      shadowColor: '#7E2212',
      marks: [
        drawPatch(createFlecks(random, topArea, 44, 22), '#F09A2A', 0.6, 5),
        drawPatch(createFlecks(random, topArea, 58, 19), '#DC4A24', 0.8, 3),
        drawPatch(createFlecks(random, topArea, 40, 8), '#C4661A', 0.5, 2),
      ],
    }),
  ]);
}
