import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, extrudePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createFlecks } from '../shapes/flecks';

const CURED_MEAT: Shades = ['#E4685E', '#C43C3E', '#861E28'];
const CASING: Shades = ['#C8604A', '#9C3228', '#5E1818'];
const TWINE_LOOP = 'M-20 -96C70 -100 122 10 48 84';
const TIED_END = 'M430 112L458 88Q474 104 472 126L436 132Z';

export function drawFood(random: Random): Drawing {
  const drawCutFace = (transform: Transform): Drawing => {
    const area = { radiusX: 84, radiusY: 84 };
    return drawSolid(transformPath(createEllipse(0, 0, 96), transform), CURED_MEAT, {
      depth: 5,
      texture: 'baked',
      shadow: 0,
      marks: [
        drawPatch(transformPath(createFlecks(random, area, 25, 7), transform), '#FFE6DA', 0.92),
        drawPatch(transformPath(createFlecks(random, area, 19, 3), transform), '#F9B8AC', 0.8),
        drawStroke(transformPath(createEllipse(0, 0, 96), transform), '#7A2020', 8, 0.8),
      ],
    });
  };
  const drawSlice = (x: number, y: number): Drawing => [
    drawSolid(extrudePath(createEllipse(x, y, 96, 65), 0, 10), CASING, { depth: 6, shadow: 0.6 }),
    drawCutFace({ x, y, scaleY: 0.68 }),
  ];
  const twine = mapRange(3, (index) =>
    transformPath(TWINE_LOOP, { x: 218 + index * 52, y: 198 - index * 20 }),
  );
  return [
    drawGroundShadow(254, 400, 216, 50),
    drawGroundShadow(296, 258, 150, 34, -20),
    drawSolid(TIED_END, CASING, { depth: 8, shadow: 0 }),
    drawSolid(extrudePath(createEllipse(180, 212, 90), 176, -66), CASING, {
      depth: 34,
      texture: 'baked',
      gloss: 0.35,
      shadow: 0,
      marks: drawStroke(twine.join(''), '#F7E2B2', 5, 0.9),
    }),
    drawCutFace({ x: 178, y: 213, scale: 0.93 }),
    drawSlice(128, 356),
    drawSlice(384, 346),
    drawSlice(256, 384),
  ];
}
