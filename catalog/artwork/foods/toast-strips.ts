import { drawGroundShadow, drawPatch, drawSlab, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import { createRoundedPolygon, samplePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { BREAD_OUTLINE } from '../shapes/breadSlice';
import { createSpots } from '../shapes/browning';

const CUTS: [left: number, right: number][] = [
  [-190, -78],
  [-78, 0],
  [0, 78],
  [78, 190],
];

export function drawFood(random: Random): Drawing {
  const strips = CUTS.map(([left, right], index) => {
    const transform = {
      x: 216 + index * 24,
      y: 240 + (index % 2 === 0 ? 10 : -10),
      rotate: (index - 1.5) * 2,
      scaleY: 0.94,
    };
    const createStrip = (scale: number): Path => {
      const outline = samplePath(transformPath(BREAD_OUTLINE, { scale }), 2);
      return transformPath(
        createRoundedPolygon(
          outline.filter(([x]) => x >= left && x <= right),
          1,
        ),
        transform,
      );
    };
    return [
      drawSlab(createStrip(1), 'crust', 'golden', {
        thickness: 22,
        offsetX: 9,
        depth: 4,
        texture: 'baked',
      }),
      drawSolid(createStrip(0.92), 'dough', {
        depth: 4,
        shadow: 0,
        texture: 'baked',
        marks: [
          drawPatch(createStrip(0.8), '#DC8C30', 0.95, 9),
          drawPatch(
            createSpots(random, transform, { radiusX: 130, spacing: 70, size: 40 }),
            '#B8641F',
            0.45,
            13,
          ),
          drawPatch(
            createSpots(random, transform, { radiusX: 150, spacing: 30, size: 5 }),
            '#FBDD9C',
            0.5,
          ),
        ],
      }),
    ];
  });
  return [drawGroundShadow(256, 432, 190, 20), strips];
}
