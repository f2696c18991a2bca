import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Transform } from '../kit/geometry';
import { roughenPath } from '../kit/paths';
import { type Random } from '../kit/random';
import { drawSnackBag } from '../shapes/snackBag';

const CHIP =
  'M-92 -14C-70 -22 -62 -62 -14 -66C30 -70 52 -44 90 -40C98 -4 78 44 34 56C10 62 -4 48 -28 52C-66 56 -92 22 -92 -14Z';
const RIDGES = mapRange(8, (index) =>
  transformPath('M-10 -76C16 -30 -14 20 10 70', { x: index * 23 - 80 }),
).join('');

export function drawFood(random: Random): Drawing {
  const drawChip = (transform: Transform): Drawing => {
    const outline = roughenPath(random, transformPath(CHIP, transform), 2, 10);
    return drawSolid(outline, 'fry', {
      depth: 5,
      texture: 'baked',
      shadow: 0.8,
      shadowColor: '#A8541A',
      edge: 0.9,
      marks: [
        drawStroke(transformPath(RIDGES, transform), '#DB8E22', 7, 0.55, 2),
        drawStroke(
          transformPath(transformPath(RIDGES, { x: 10 }), transform),
          '#FFF6C4',
          5,
          0.7,
          1.5,
        ),
        drawStroke(transformPath('M-60 16Q10 30 70 -8', transform), '#DB8E22', 28, 0.3, 10),
        drawStroke(outline, '#E39A38', 7, 0.6, 2.5),
      ],
    });
  };
  return drawSnackBag('red', drawChip);
}
