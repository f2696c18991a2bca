import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import { createBlob, createSmoothPath, extrudePath, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

const BOOT = createSmoothPath([
  [-78, -58],
  [0, -66],
  [18, -18],
  [88, -16],
  [86, 58],
  [0, 62],
  [-80, 52],
]);
const OVAL = createSmoothPath([
  [-88, -30],
  [-20, -64],
  [70, -56],
  [92, 20],
  [30, 58],
  [-70, 54],
]);

export function drawFood(random: Random): Drawing {
  const drawNugget = (outline: Path, x: number, y: number, rotate: number): Drawing => {
    const top = transformPath(outline, { x, y, rotate, scaleY: 0.78, scale: 0.94 });
    const silhouette = roughenPath(random, extrudePath(top, 0, 24));
    const browning = scatterPoints(random, x, y + 8, 66, 40, 34).map((point) =>
      createBlob(random, ...point, 11, 7),
    );
    return drawSolid(silhouette, 'breading', {
      depth: 24,
      texture: 'crumb',
      shadow: 0.6,
      marks: [drawPatch(top, '#FFCF62', 0.4, 4), drawPatch(browning.join(''), '#C96A16', 0.3, 4)],
    });
  };
  return drawPlate([
    drawNugget(OVAL, 184, 146, -20),
    drawNugget(BOOT, 344, 156, 14),
    drawNugget(BOOT, 128, 254, -14),
    drawNugget(OVAL, 382, 262, -34),
    drawNugget(OVAL, 256, 312, 14),
  ]);
}
