import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';
import { getShades, type Material, type Shades } from '../kit/materials';
import { createRectangle } from '../kit/paths';
import { drawSnackBag } from '../shapes/snackBag';

const SPINACH: Shades = ['#E4EEA8', '#BCD270', '#7C9E3C'];
const TOMATO: Shades = ['#FFCB8C', '#F9A050', '#D0622A'];
const STRAWS: [Material, Transform][] = [
  [SPINACH, { x: -8, y: -32, rotate: -6 }],
  [TOMATO, { x: -4, y: 30, rotate: 7 }],
  ['pasta', { x: 6 }],
];

function drawStraw(material: Material, offset: Transform, transform: Transform): Drawing {
  const [light, , shade] = getShades(material);
  const transformLocal = (path: Path): Path =>
    transformPath(transformPath(path, offset), transform);
  const createEnd = (width: number, height: number): Path =>
    transformLocal(transformPath(createRectangle(width, height, 6), { x: 76 }));
  return drawSolid(transformLocal(createRectangle(178, 33, 8)), material, {
    depth: 7,
    texture: 'baked',
    shadow: 0.55,
    shadowColor: '#96682A',
    marks: [
      drawPatch(createEnd(26, 33), light),
      drawPatch(createEnd(15, 20), shade),
      drawPatch(createEnd(11, 15), '#6A4018', 0.5),
    ],
  });
}

export function drawFood(): Drawing {
  return drawSnackBag('leaf', (transform) =>
    STRAWS.map(([material, offset]) => drawStraw(material, offset, transform)),
  );
}
