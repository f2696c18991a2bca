import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { type Material } from '../kit/materials';
import { createEllipse, createRectangle } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { drawLayerStack, type StackLayer } from '../shapes/layerStack';
import { drawSugarStrands } from '../shapes/sugarStrands';

const TOP = createEllipse(256, 214, 176, 70);
const SPONGE: StackLayer = { material: 'dough', thickness: 48, texture: 'baked' };
const ICING =
  'M78 214C78 118 434 118 434 214L434 268C432 290 410 292 406 274C392 266 388 282 386 304C382 330 354 330 350 304C344 290 324 294 318 310C310 330 288 328 282 312C272 298 256 306 254 326C250 352 220 350 218 324C214 300 196 298 188 308C176 324 156 316 154 296C148 282 134 282 132 298C126 320 102 312 102 286C100 266 80 284 78 258Z';

function drawCandle(material: Material, x: number, y: number): Drawing {
  const stripes = transformPath('M-12 -8L12 -20M-12 -34L12 -46M-12 -60L12 -72', { x, y });
  return [
    drawSolid(transformPath(createRectangle(24, 90, 7), { x, y: y - 42 }), material, {
      depth: 7,
      shadowColor: '#D24C88',
      marks: drawStroke(stripes, '#fff', 7, 0.85),
    }),
    drawSolid(
      transformPath('M0 -146C26 -116 22 -88 0 -88C-22 -88 -24 -116 0 -146Z', { x, y }),
      'honey',
      { depth: 6, shadow: 0, marks: drawPatch(createEllipse(x, y - 104, 7, 13), '#FFF8D0', 1, 2) },
    ),
  ];
}

export function drawFood(random: Random): Drawing {
  return [
    drawGroundShadow(256, 426, 210, 54),
    drawSlab(createEllipse(256, 376, 226, 90), 'plate', 'plate', { thickness: 12 }),
    drawLayerStack(TOP, [
      { ...SPONGE, thickness: 88 },
      { material: 'white', thickness: 18 },
      SPONGE,
    ]),
    drawSolid(ICING, 'candyPink', {
      depth: 13,
      gloss: 0.5,
      marks: [
        drawPatch(createEllipse(256, 210, 168, 62), '#FFD6E6', 0.6, 4),
        drawSugarStrands(random, scatterPoints(random, 256, 214, 156, 54, 34), 6),
      ],
    }),
    drawCandle('navy', 170, 210),
    drawCandle('green', 256, 184),
    drawCandle('purple', 342, 210),
  ];
}
