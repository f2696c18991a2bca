import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, extrudePath } from '../kit/paths';
import type { Random } from '../kit/random';
import { createSpots } from './browning';
import { createRingHole } from './ringHole';

const BAGEL_CRUST: Shades = ['#F9CB78', '#E09638', '#A85619'];

export function drawBagelTop(transform: Transform, topping: Drawing = []): Drawing {
  const dome =
    'M-180 16C-184 -74 -96 -122 0 -122C96 -122 184 -74 180 16C176 92 90 128 0 128C-90 128 -176 92 -180 16Z';
  const hole = 'M-44 -18C-32 10 32 10 44 -18C30 -40 -30 -40 -44 -18Z';
  const creases = 'M-44 -18Q-58 -26 -64 -40M44 -18Q58 -24 66 -38';
  return drawSolid(transformPath(dome + hole, transform), BAGEL_CRUST, {
    depth: 30,
    texture: 'baked',
    shadow: 0.6,
    marks: [
      drawStroke(
        transformPath('M180 16C176 92 90 128 0 128C-90 128 -176 92 -180 16', transform),
        '#FFE9B4',
        26,
        0.9,
        6,
      ),
      drawStroke(transformPath(creases, transform), '#A85619', 5, 0.5, 2),
      drawStroke(transformPath('M-138 -10Q-128 -72 -50 -90', transform), '#FFF3D0', 14, 0.6, 6),
      topping,
    ],
  });
}

export function drawBagelBottom(random: Random, transform: Transform): Drawing {
  const face = { ...transform, scaleY: 0.68 };
  return [
    drawSolid(extrudePath(transformPath(createEllipse(0, 0, 180), face), 0, 38), BAGEL_CRUST, {
      depth: 22,
      texture: 'baked',
      marks: drawPatch(transformPath(createEllipse(0, 34, 46, 36), face), '#8A4316', 0.85, 5),
    }),
    drawSolid(transformPath(createEllipse(0, 0, 172) + createRingHole(0, 0, 46), face), 'cream', {
      depth: 4,
      texture: 'baked',
      shadow: 0,
      marks: drawPatch(
        createSpots(random, face, { radiusX: 166, spacing: 24, size: 6 }),
        '#E2B96E',
        0.55,
      ),
    }),
  ];
}
