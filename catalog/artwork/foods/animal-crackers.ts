import { drawGroundShadow, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Point, type Transform } from '../kit/geometry';
import { drawDockedCracker } from '../shapes/dockedCracker';

type Animal = { outline: Path; eye: Point; details: Path };

const ELEPHANT: Animal = {
  outline:
    'M-62 -70C-40 -82 -14 -76 -4 -62C40 -76 100 -62 104 0L100 70Q100 80 90 80L62 80Q52 80 52 70L50 40L8 40L6 70Q6 80 -4 80L-32 80Q-42 80 -42 70L-44 12Q-66 10 -76 -4C-82 16 -72 36 -86 56C-98 72 -130 60 -116 40C-102 22 -126 -44 -62 -70Z',
  eye: [-72, -38],
  details: 'M-42 -52C4 -64 10 6 -36 -4',
};
const CAMEL: Animal = {
  outline:
    'M-112 -66Q-104 -94 -66 -94Q-42 -92 -42 -60Q-42 -26 -26 -28C-18 -80 18 -80 28 -36C40 -80 76 -74 82 -26Q102 -12 98 20L94 80Q94 90 84 90L66 90Q56 90 56 80L52 42L0 42L-4 80Q-4 90 -14 90L-32 90Q-42 90 -42 80L-44 30C-78 16 -82 -16 -82 -48C-100 -44 -116 -50 -112 -66Z',
  eye: [-72, -72],
  details: 'M-14 0Q26 20 66 0',
};
const RABBIT: Animal = {
  outline:
    'M-98 -10Q-92 -38 -68 -48C-92 -112 -48 -134 -42 -66C-24 -134 22 -104 -22 -40L-16 -24C30 -46 76 -18 78 24C114 10 118 64 78 62Q74 82 54 82L-62 82C-82 82 -80 58 -58 54L-62 22C-86 20 -102 8 -98 -10Z',
  eye: [-64, -16],
  details: 'M40 10C0 4 -10 44 10 60L-12 64',
};

function drawAnimal({ outline, eye, details }: Animal, transform: Transform): Drawing {
  const marks = drawStroke(transformPath(details, transform), '#B9762E', 5, 0.65, 1);
  return drawDockedCracker({ outline, holes: [eye], material: 'dough', marks }, transform);
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(270, 462, 130),
    drawAnimal(CAMEL, { x: 156, y: 148, rotate: -8, scale: 1.08 }),
    drawAnimal(RABBIT, { x: 376, y: 178, rotate: 8, scale: 1.05 }),
    drawAnimal(ELEPHANT, { x: 250, y: 356, rotate: -3, scale: 1.22 }),
  ];
}
