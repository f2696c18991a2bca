import { drawGroundShadow, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createEllipse } from '../kit/paths';
import { drawFruitLeaf } from '../shapes/fruitLeaf';

const LOBES = [
  createEllipse(196, 252, 96, 124, 10),
  createEllipse(316, 252, 96, 124, -10),
  createEllipse(128, 290, 94, 138, 4),
  createEllipse(384, 290, 94, 138, -4),
  createEllipse(184, 304, 86, 146, 4),
  createEllipse(328, 304, 86, 146, -4),
  createEllipse(256, 312, 72, 146),
];

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 446, 186, 28),
    LOBES.map((lobe) => drawSolid(lobe, 'orange', { depth: 30, shadow: 0.5, edge: 0.45 })),
    drawStroke('M226 216Q210 250 210 296M140 214Q120 246 120 290', '#fff', 10, 0.35, 4),
    drawFruitLeaf({ x: 270, y: 152, rotate: -18, scale: 1.05 }),
    drawSolid(
      'M218 168C240 140 232 100 258 62Q282 56 298 78C274 106 276 142 296 168Q276 166 270 180Q256 170 242 180Q236 166 218 168Z',
      'olive',
      {
        depth: 11,
        shadowColor: '#A8400A',
        marks: drawStroke('M244 168Q248 110 268 70M268 168Q260 116 284 78', '#55661E', 3, 0.6),
      },
    ),
  ];
}
