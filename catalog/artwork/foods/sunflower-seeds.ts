import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Transform } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';

const HULL: Shades = ['#77727A', '#423E48', '#24202C'];
const SEED =
  'M-5 -92Q0 -99 5 -92C28 -56 48 -4 46 40C44 76 22 88 0 88C-22 88 -44 76 -46 40C-48 -4 -28 -56 -5 -92Z';
const STRIPES = 'M-2 -84C-16 -30 -28 30 -16 82M2 -84C16 -30 28 30 16 82';
const PLACEMENTS: Transform[] = [
  { x: 388, y: 226, rotate: 24 },
  { x: 284, y: 290, rotate: -10 },
  { x: 124, y: 366, rotate: -62 },
  { x: 398, y: 370, rotate: 58 },
  { x: 254, y: 412, rotate: 98 },
];

function drawSeed(transform: Transform): Drawing {
  const outline = transformPath(SEED, transform);
  return drawSolid(outline, HULL, {
    depth: 14,
    gloss: 0.2,
    marks: [
      drawStroke(outline, '#F3EBD8', 14, 0.9, 1.5),
      drawStroke(transformPath(STRIPES, transform), '#F3EBD8', 5, 0.85, 1),
    ],
  });
}

export function drawFood(): Drawing {
  const petals = mapRange(14, (index) =>
    drawSolid(
      transformPath('M0 -40C-28 -62 -22 -100 0 -124C22 -100 28 -62 0 -40Z', {
        x: 158,
        y: 164,
        rotate: (index * 360) / 14,
      }),
      'yellow',
      { depth: 8 },
    ),
  );
  return [
    drawGroundShadow(262, 436, 200, 30),
    petals,
    drawSolid(createEllipse(158, 164, 58), 'chocolate', { depth: 18, texture: 'crumb' }),
    PLACEMENTS.map(drawSeed),
  ];
}
