import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPoint, type Point } from '../kit/geometry';
import { createBlob, createEllipse } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';

const BOX_FRONT = 'M112 222Q256 270 400 222L360 458Q256 494 152 458Z';

export function drawFood(random: Random): Drawing {
  const drawKernel = ([x, y]: Point): Drawing => {
    const startAngle = random(0, 120);
    const lobes = mapRange(3, (index) => {
      const center = transformPoint([15, 0], {
        x,
        y,
        rotate: startAngle + index * random(100, 125),
      });
      const radius = 14 + index * 4;
      return drawSolid(createBlob(random, ...center, radius, radius), 'cream', {
        depth: 8,
        edge: 0.3,
        shadow: 0.5,
      });
    });
    return [
      lobes,
      drawPatch(createBlob(random, x, y, 7, 5, { jitter: 0.4 }), '#DB8A26', random(0.3, 0.9), 1.5),
    ];
  };
  const stripes = [-2, -1, 0, 1, 2].map((column) => {
    const [topX, bottomX] = [256 + column * 63, 256 + column * 44];
    return `M${topX - 17} 210L${topX + 17} 210L${bottomX + 12} 490L${bottomX - 12} 490Z`;
  });
  return [
    drawGroundShadow(256, 464, 130, 20),
    drawSolid(createEllipse(256, 180, 140, 104), 'mozzarella'),
    scatterPoints(random, 256, 166, 140, 106, 41).map(drawKernel),
    drawSolid(BOX_FRONT, 'milk', {
      depth: 16,
      shadow: 0,
      marks: [
        drawPatch(stripes.join(''), '#EA3339'),
        drawStroke('M396 230L356 470', '#A3122B', 40, 0.25, 14),
        drawStroke('M112 224Q256 272 400 224', '#fff', 12),
      ],
    }),
  ];
}
