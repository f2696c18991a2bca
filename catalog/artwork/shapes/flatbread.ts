import { drawPatch, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import type { Random } from '../kit/random';
import { createSpots } from './browning';

/** Draws the blisters that a hot pan leaves within `radius` of `transform`'s origin. */
export function drawGriddleSpots(random: Random, transform: Transform, radius: number): Drawing {
  return [
    drawPatch(
      createSpots(random, transform, { radiusX: radius, spacing: 62, size: 24 }),
      '#E2A85A',
      0.5,
      7,
    ),
    drawPatch(
      createSpots(random, transform, { radiusX: radius, spacing: 44, size: 9 }),
      '#B4702E',
      0.65,
      2.2,
    ),
  ];
}
