import { drawPatch, drawSlab, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { createBlob, createEllipse } from '../kit/paths';
import { type Random } from '../kit/random';
import { createRadialPattern } from '../shapes/radialPattern';
import { drawSnackBag } from '../shapes/snackBag';
import { drawFood as drawBanana } from './banana';

const CORE_LINES = createRadialPattern('M0 0L0 38', 6);
const SEEDS = createRadialPattern(createEllipse(18, 0, 5, 3), 6);

export function drawFood(random: Random): Drawing {
  const drawChip = (transform: Transform): Drawing => {
    const outline = transformPath(
      createBlob(random, 0, 0, 74, 62, { count: 12, jitter: 0.06 }),
      transform,
    );
    return drawSlab(outline, 'fry', 'golden', {
      thickness: 9,
      texture: 'baked',
      marks: [
        drawStroke(outline, '#DB8E22', 14, 0.5, 4),
        drawStroke(transformPath(CORE_LINES, transform), '#DB9A32', 6, 0.6, 2),
        drawPatch(transformPath(SEEDS, transform), '#744026', 0.9),
      ],
    });
  };
  return drawSnackBag('teal', drawChip, drawBanana());
}
