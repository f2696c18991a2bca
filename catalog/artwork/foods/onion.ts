import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';
import { drawFruitHalf } from '../shapes/fruitHalf';
import { transformDrawing } from '../shapes/transformDrawing';

const SKIN: Shades = ['#DE7EB0', '#A43674', '#5E1648'];
const BULB =
  'M190 18C130 24 120 142 -6 142C-90 142 -132 72 -132 0C-132 -72 -90 -142 -6 -142C120 -142 130 -24 190 -18L178 -6L198 0L178 6Z';

export function drawFood(): Drawing {
  const meridians = [-150, -96, -34, 34, 96, 150]
    .map(
      (y) =>
        `M180 0C110 ${y * 0.1} 90 ${y * 0.8} -6 ${y * 0.8}C-80 ${y * 0.8} -120 ${y * 0.4} -132 0`,
    )
    .join('');
  const rings = [18, 40, 62, 84, 104].map((radius) => createEllipse(0, 0, radius)).join('');
  const half = drawFruitHalf({
    outline: createEllipse(0, 0, 116),
    skin: SKIN,
    flesh: ['#FFFFFF', '#FCEFF6', '#D8A6C6'],
    fleshMarks: [drawStroke(rings, '#D888BA', 11, 0.5, 2), drawStroke(rings, '#A43680', 4, 0.9)],
  });
  const whole = [
    [-18, 0, 18].map((y) =>
      drawSolid(createTube(`M-126 ${y * 0.5}L-152 ${y * 1.3}`, 10, 5), 'oat', { depth: 3 }),
    ),
    drawSolid(BULB, SKIN, {
      depth: 34,
      shadow: 0,
      marks: [
        drawStroke(meridians, '#F0B0D2', 3, 0.5, 0.8),
        drawStroke('M70 -70Q40 -108 -10 -108', '#fff', 13, 0.5, 4),
      ],
    }),
  ];
  return [
    drawGroundShadow(186, 410, 120),
    drawGroundShadow(356, 458, 104),
    transformDrawing(whole, { x: 186, y: 258, rotate: -88, scale: 1.1 }),
    transformDrawing(half, { x: 348, y: 338, scaleY: 0.88, tilt: -48 }),
  ];
}
