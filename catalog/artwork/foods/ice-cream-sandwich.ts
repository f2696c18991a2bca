import { drawGroundShadow, drawPatch, drawSlab, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { createEllipse, createRectangle, extrudePath, roughenPath } from '../kit/paths';
import { type Random } from '../kit/random';
import { createGridPoints } from '../shapes/gridPoints';

const PLACEMENT = { x: 256, y: 200, rotate: -30, scaleY: 0.68 };

export function drawFood(random: Random): Drawing {
  const wafer = transformPath(createRectangle(420, 208, 24), PLACEMENT);
  const filling = transformPath(createRectangle(406, 196, 24), { ...PLACEMENT, y: 220 });
  const holes = transformPath(
    createGridPoints(6, 3, 64, 58)
      .map((point) => createEllipse(...point, 8))
      .join(''),
    PLACEMENT,
  );
  return [
    drawGroundShadow(262, 350, 220, 74, -16),
    drawSlab(transformPath(wafer, { y: 92 }), 'chocolate', 'darkChocolate', {
      thickness: 22,
      texture: 'baked',
    }),
    drawSolid(roughenPath(random, extrudePath(filling, 0, 70), 1.2), 'white', {
      depth: 14,
      texture: 'soft',
      shadow: 0,
    }),
    drawSlab(wafer, 'chocolate', 'darkChocolate', {
      thickness: 22,
      texture: 'baked',
      shadow: 0.3,
      marks: [drawPatch(transformPath(holes, { y: 3 }), '#BC8458'), drawPatch(holes, '#30140C')],
    }),
  ];
}
