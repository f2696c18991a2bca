import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Material } from '../kit/materials';
import { createEllipse, extrudePath, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { createFlecks } from './flecks';

const TOP_BUN = 'M62 230C54 120 150 66 256 66C362 66 458 120 450 230C446 308 66 308 62 230Z';
const BOTTOM_BUN = 'M70 340C70 280 442 280 442 340L438 378C424 474 88 474 74 378Z';
const BOTTOM_CUT_EDGE = 'M70 344C100 424 412 424 442 344';
const TOP_CUT_EDGE = 'M62 236C80 304 432 304 450 236';

export function drawBottomBun(): Drawing {
  return [
    drawGroundShadow(256, 436, 186, 32),
    drawSolid(BOTTOM_BUN, 'golden', {
      depth: 26,
      texture: 'baked',
      shadow: 0,
      marks: drawStroke(BOTTOM_CUT_EDGE, '#FFF0C4', 18, 0.7, 5),
    }),
  ];
}

export function drawTopBun(material: Material, marks: Drawing = []): Drawing {
  return drawSolid(TOP_BUN, material, {
    depth: 30,
    shadow: 0.6,
    shadowColor: '#6A2E12',
    marks: [
      drawStroke(TOP_CUT_EDGE, '#FFE9B0', 34, 0.8, 9),
      drawStroke('M116 164Q142 112 210 98', '#FFF6DC', 20, 0.55, 8),
      marks,
    ],
  });
}

export function drawSesameSeeds(random: Random): Drawing {
  return scatterPoints(random, 256, 158, 156, 72, 40).map((point) =>
    drawSolid(createEllipse(...point, 10, 5.5, random(-50, 50)), 'cream', {
      depth: 3,
      shadow: 0.7,
      shadowColor: '#9C4E10',
    }),
  );
}

export function drawBeefPatty(random: Random): Drawing {
  const top = createEllipse(256, 268, 208, 74);
  return drawSolid(roughenPath(random, extrudePath(top, 0, 48), 3, 11), 'beef', {
    depth: 20,
    texture: 'crumb',
    shadow: 0.6,
    marks: [
      drawPatch(top, '#B8744A', 0.4, 5),
      drawPatch(
        createFlecks(random, { x: 256, y: 316, radiusX: 200, radiusY: 70 }, 26, 8),
        '#47200F',
        0.4,
        2,
      ),
    ],
  });
}
