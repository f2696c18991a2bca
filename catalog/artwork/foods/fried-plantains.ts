import { drawPatch, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createSpots } from '../shapes/browning';

const PLANTAIN: Shades = ['#FFE070', '#F9B92C', '#CC7412'];
const WHOLE_PLANTAIN =
  'M60 190C110 50 350 30 440 130L470 134L466 158L432 160C340 128 190 140 74 204Q58 204 60 190Z';
const SLICES: Transform[] = [
  { x: 256, y: 214, rotate: -24 },
  { x: 126, y: 258, rotate: -30 },
  { x: 390, y: 232, rotate: -28 },
  { x: 204, y: 320, rotate: -24 },
  { x: 340, y: 320, rotate: -26 },
];

function drawWholePlantain(): Drawing {
  return drawSolid(WHOLE_PLANTAIN, ['#F6E870', '#DCC838', '#8E9420'], {
    depth: 20,
    marks: [
      drawStroke('M68 194C150 92 340 78 436 144', '#7C6A1A', 4, 0.6, 1),
      drawPatch(createEllipse(62, 198, 20) + createEllipse(466, 146, 30), '#4A3018', 0.9, 5),
    ],
  });
}

export function drawFood(random: Random): Drawing {
  const drawSlice = (transform: Transform): Drawing => {
    const face = transformPath('M-84 6C-84 -52 76 -60 84 -6C84 52 -76 60 -84 6Z', transform);
    return drawSlab(face, PLANTAIN, 'caramel', {
      thickness: 20,
      gloss: 0.6,
      texture: 'baked',
      marks: [
        drawStroke(roughenPath(random, face, 6, 18), '#B04E10', 13, 0.75, 4),
        drawPatch(
          createSpots(random, transform, { radiusX: 66, radiusY: 28, spacing: 44, size: 21 }),
          '#C8640E',
          0.6,
          6,
        ),
        drawPatch(
          createSpots(random, transform, { radiusX: 34, radiusY: 10, spacing: 12, size: 2.8 }),
          '#7C3A0E',
          0.6,
        ),
      ],
    });
  };
  return drawPlate([drawWholePlantain(), SLICES.map(drawSlice)]);
}
