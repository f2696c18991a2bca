import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path, type Point, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createSmoothPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';

const BACON: Shades = ['#E2684A', '#BC3C2A', '#7C1E16'];
const POINT_COUNT = 40;

function drawRasher(random: Random, transform: Transform, phase: number): Drawing {
  const createWave = (offsetY: number): Point[] =>
    mapRange(POINT_COUNT, (index) => [
      index * 10 - 195,
      offsetY + 12 * Math.sin(index * 0.5 + phase + offsetY / 50) + random(-1.5, 1.5),
    ]);
  const createBand = (top: number, bottom: number): Path =>
    transformPath(
      createSmoothPath([...createWave(top), ...createWave(bottom).reverse()]),
      transform,
    );
  const ripples = mapRange(
    4,
    (index) => `M${index * 126 - 170 - phase * 20} -50L${index * 126 - 180 - phase * 20} 50`,
  ).join('');
  return drawSolid(createBand(-42, 42), BACON, {
    depth: 8,
    gloss: 0.45,
    texture: 'baked',
    marks: [
      drawPatch(createBand(-24, -9), '#FFD9B4', 0.95, 1.2),
      drawPatch(createBand(13, 24), '#F9BC94', 0.95, 1.2),
      drawStroke(transformPath(ripples, transform), '#7C1E16', 26, 0.28, 9),
    ],
  });
}

export function drawFood(random: Random): Drawing {
  return drawPlate([
    drawRasher(random, { x: 226, y: 166, rotate: -18, scale: 0.9 }, 0),
    drawRasher(random, { x: 256, y: 248, rotate: -18, scale: 1.04 }, 0.6),
    drawRasher(random, { x: 286, y: 332, rotate: -18, scale: 0.9 }, 0.3),
  ]);
}
