import { drawGroundShadow, drawPatch, drawSlab, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, transformPoint, type Path, type Point } from '../kit/geometry';
import { createEllipse, createScallop } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import type { Random } from '../kit/random';

const HOLE_CENTERS: Point[] = [
  [0, 0],
  ...mapRange(6, (index) => transformPoint([56, 0], { rotate: index * 60 })),
];

function createHoles(radius: number): Path {
  return HOLE_CENTERS.map((center) => createEllipse(...center, radius)).join('');
}

export function drawFood(random: Random): Drawing {
  const drawCracker = (x: number, y: number, scaleY: number, tilt = 0): Drawing => {
    const transform = { x, y, scaleY, tilt, rotate: random(0, 60) };
    const outline = createScallop(random, 0, 0, 114, 114, { count: 20, jitter: 0, bulge: 0.26 });
    const salt = scatterPoints(random, 0, 0, 96, 96, 34)
      .map((point) => createEllipse(...point, 2.2))
      .join('');
    return drawSlab(transformPath(outline, transform), 'cracker', 'golden', {
      thickness: 12,
      texture: 'baked',
      marks: [
        drawStroke(transformPath(createEllipse(0, 0, 114), transform), '#E39A38', 26, 0.55, 7),
        drawPatch(transformPath(createHoles(16), transform), '#E39A38', 0.4, 5),
        drawPatch(transformPath(createHoles(7.5), { ...transform, y: y + 2.5 }), '#FFF0C4'),
        drawPatch(transformPath(createHoles(7), transform), '#A55E1E'),
        drawPatch(transformPath(salt, transform), '#fff', 0.85),
      ],
    });
  };
  return [
    drawGroundShadow(176, 346, 128, 42),
    drawGroundShadow(340, 420, 104, 20),
    [168, 174, 164, 173, 168].map((x, index) => drawCracker(x, 290 - index * 28, 0.6)),
    drawCracker(350, 296, 0.96, 12),
  ];
}
