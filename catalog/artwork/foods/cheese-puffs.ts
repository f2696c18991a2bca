import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createTube, roughenPath } from '../kit/paths';
import { type Random } from '../kit/random';
import { drawSnackBag } from '../shapes/snackBag';

const CHEESE_POWDER: Shades = ['#FFD25C', '#FFA41C', '#E0660A'];

export function drawFood(random: Random): Drawing {
  const drawPuff = (centerline: Path, transform: Transform): Drawing => {
    const outline = transformPath(createTube(centerline, 52), transform);
    return drawSolid(roughenPath(random, outline, 1.4), CHEESE_POWDER, {
      depth: 15,
      texture: 'crumb',
      shadow: 0.6,
    });
  };
  return drawSnackBag('navy', (transform) => [
    drawPuff('M-58 -8Q-6 -54 52 -26', transform),
    drawPuff('M-50 32Q4 -6 62 24', transform),
  ]);
}
