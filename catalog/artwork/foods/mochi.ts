import { drawPatch, drawSlab, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { type Material, type Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

const MATCHA: Shades = ['#E2F0BC', '#B6D486', '#74A058'];
const BEAN_PASTE: Shades = ['#9A5058', '#6E2E3A', '#461A26'];
const DOME = 'M-112 24C-112 -50 -62 -84 0 -84C62 -84 112 -50 112 24C112 92 -112 92 -112 24Z';

export function drawFood(random: Random): Drawing {
  const drawWhole = (material: Material, x: number, y: number): Drawing => {
    const starch = scatterPoints(random, x - 10, y - 40, 66, 34, 10).map((point) =>
      createEllipse(...point, random(0.8, 2)),
    );
    return drawSolid(transformPath(DOME, { x, y, scale: 0.94 }), material, {
      depth: 30,
      marks: [
        drawPatch(createEllipse(x - 10, y - 42, 60, 28), '#fff', 0.55, 12),
        drawPatch(starch.join(''), '#fff', 0.8),
      ],
    });
  };
  return drawPlate([
    drawWhole(MATCHA, 156, 196),
    drawWhole('pink', 356, 200),
    drawSlab(transformPath(DOME, { x: 250, y: 314, scale: 0.92 }), 'white', 'white', {
      thickness: -22,
      offsetX: 12,
      depth: 9,
    }),
    drawSolid(transformPath(DOME, { x: 250, y: 316, scale: 0.62 }), BEAN_PASTE, {
      depth: 6,
      texture: 'baked',
      shadow: 0,
    }),
  ]);
}
