import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import { extrudePath, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';

const LONG_NECK =
  'M-104 -62C-106 -90 -56 -96 -48 -66L-38 -22C-10 -46 44 -44 66 -8C82 8 100 6 116 -2C118 26 88 42 62 42L60 74L26 74L22 50L-4 50L-8 74L-42 74L-46 38C-70 22 -76 -14 -78 -46C-92 -44 -102 -48 -104 -62Z';
const TYRANNOSAURUS =
  'M8 -58C4 -104 84 -108 94 -82L94 -70L58 -54L92 -38L84 -26L52 -24L52 -4L78 0L74 14L48 16Q44 32 34 42L36 58L52 62L50 78L8 78L4 54L-8 54L-10 78L-44 78L-38 46C-70 42 -100 20 -108 -12C-60 12 -16 -6 14 -56Z';
const STEGOSAURUS =
  'M-118 4L-78 -2L-84 -34L-54 -28L-46 -64L-20 -44L2 -76L22 -44L50 -60L54 -24L72 -10C108 -24 128 20 96 28L58 30L54 62L20 62L16 40L-12 40L-16 62L-50 62L-54 34Q-96 32 -118 4Z';

export function drawFood(random: Random): Drawing {
  const drawNugget = (outline: Path, transform: Transform): Drawing => {
    const top = transformPath(outline, { ...transform, scaleY: 0.94 });
    return drawSolid(roughenPath(random, extrudePath(top, 0, 10), 1.6, 7), 'breading', {
      depth: 13,
      texture: 'crumb',
      shadow: 0.6,
      marks: [
        drawPatch(top, '#FFCF62', 0.3, 3),
        drawPatch(
          transformPath(createFlecks(random, { radiusX: 80, radiusY: 50 }, 30, 9), transform),
          '#C96A16',
          0.3,
          3,
        ),
      ],
    });
  };
  return drawPlate([
    drawNugget(LONG_NECK, { x: 154, y: 198, rotate: 8, scale: 0.96 }),
    drawNugget(TYRANNOSAURUS, { x: 362, y: 186, rotate: 14 }),
    drawNugget(STEGOSAURUS, { x: 258, y: 334, scale: 1.06 }),
  ]);
}
