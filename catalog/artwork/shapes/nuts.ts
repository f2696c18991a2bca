import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import { type Shades } from '../kit/materials';

const ALMOND_SKIN: Shades = ['#E5A562', '#BF7136', '#7E3C18'];
const BLANCHED_NUT: Shades = ['#FFF0CC', '#F3CF92', '#C58A44'];

export function drawAlmond(transform: Transform): Drawing {
  const { scale = 1 } = transform;
  const grooves = transformPath(
    [-48, -29, -10, 10, 29, 48]
      .map((x) => `M${x * 0.15} -96C${x} -40 ${x * 1.4} 40 ${x * 0.5} 94`)
      .join(''),
    transform,
  );
  return drawSolid(
    transformPath(
      'M-7 -110Q0 -118 7 -110C42 -72 68 -14 66 34C64 82 34 106 0 106C-34 106 -64 82 -66 34C-68 -14 -42 -72 -7 -110Z',
      transform,
    ),
    ALMOND_SKIN,
    {
      depth: 24 * scale,
      texture: 'baked',
      shadow: 0.6,
      marks: [
        drawStroke(grooves, '#7E3C18', 4 * scale, 0.45, 1),
        drawStroke(
          transformPath(grooves, { x: 4 * scale, y: 3 * scale }),
          '#F5C486',
          3 * scale,
          0.4,
          1,
        ),
      ],
    },
  );
}

export function drawCashew(transform: Transform): Drawing {
  const { scale = 1 } = transform;
  return drawSolid(
    transformPath(
      'M-106 -20C-106 -74 -38 -84 -28 -38C-22 -8 22 -4 40 -36C58 -72 108 -58 106 -12C102 48 50 80 -4 80C-60 80 -106 40 -106 -20Z',
      transform,
    ),
    BLANCHED_NUT,
    {
      depth: 22 * scale,
      gloss: 0.25,
      shadow: 0.65,
      marks: [
        drawStroke(transformPath('M-60 30Q0 70 70 20', transform), '#E3A458', 30 * scale, 0.4, 9),
        drawStroke(
          transformPath('M-90 -34C-92 70 76 86 92 -28', transform),
          '#C58A44',
          3 * scale,
          0.5,
          1,
        ),
      ],
    },
  );
}

export function drawPeanutKernel(transform: Transform): Drawing {
  return drawSolid(
    transformPath('M-50 0C-50 -40 14 -40 40 -20Q60 0 40 20C14 40 -50 40 -50 0Z', transform),
    BLANCHED_NUT,
    {
      depth: 13,
      gloss: 0.45,
      shadow: 0.65,
      marks: drawStroke(
        transformPath('M-50 2Q0 10 38 2L48 -4M38 2L48 6', transform),
        '#B87A36',
        3,
        0.7,
      ),
    },
  );
}
