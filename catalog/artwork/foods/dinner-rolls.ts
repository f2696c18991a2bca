import { drawGroundShadow, drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, transformPoint, type Transform } from '../kit/geometry';
import { createEllipse, createTube } from '../kit/paths';

const ROLL_OUTLINE = 'M-98 14C-104 -98 104 -98 98 14C96 84 -96 84 -98 14Z';
const ROLLS: Transform[] = [
  { x: 256, y: 148, scale: 0.98 },
  { x: 152, y: 218, rotate: -12, scale: 0.96 },
  { x: 360, y: 218, rotate: 12, scale: 0.96 },
  { x: 256, y: 268, scale: 1.04 },
];

function drawRoll(transform: Transform): Drawing {
  return drawSolid(transformPath(ROLL_OUTLINE, transform), 'dough', {
    depth: 22,
    texture: 'baked',
    shadow: 0.7,
    shadowColor: '#8A4316',
    marks: [
      drawPatch(transformPath(createEllipse(0, -26, 98, 60), transform), '#DE8C30', 0.95, 11),
      drawPatch(transformPath(createEllipse(-28, -38, 36, 15, -18), transform), '#FFE9B4', 0.75, 8),
    ],
  });
}

export function drawFood(): Drawing {
  const weave = mapRange(4, (row) =>
    mapRange(9, (column) => {
      const angle = 8 + column * 20 + (row % 2) * 10;
      const [x, y] = transformPoint([216 - row * 12, 0], {
        x: 256,
        y: 272 + row * 27,
        rotate: angle,
        scaleY: 0.43,
      });
      return createEllipse(
        x,
        y,
        8 + 24 * Math.sin((angle * Math.PI) / 180),
        10,
        (angle - 90) * 0.55,
      );
    }).join(''),
  ).join('');
  return [
    drawGroundShadow(256, 420, 180, 32),
    drawSolid(createEllipse(256, 246, 222, 98), 'cocoa', { depth: 8 }),
    ROLLS.map(drawRoll),
    drawSolid('M38 250C70 362 442 362 474 250L440 366C390 464 122 464 72 366Z', 'cocoa', {
      depth: 28,
      marks: drawPatch(weave, '#E6BE84', 0.9, 1),
    }),
    drawSolid(createTube('M40 246C62 364 450 364 472 246', 24), 'wheat', {
      depth: 8,
      texture: 'baked',
    }),
  ];
}
