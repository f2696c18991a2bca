import { drawGroundShadow, drawPatch, drawSolid, scaleDrawing, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { createBlob, createEllipse, createRectangle, createScallop } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { createRingHole } from '../shapes/ringHole';
import { drawFood as drawApple } from './red-apple';

const PLACEMENT = { x: 252, y: 208, rotate: 36, scaleY: 0.6 };
const STRIP_OFFSETS = [-132, -44, 44, 132];

export function drawFood(random: Random): Drawing {
  const drawStrips = (rotate: number): Drawing =>
    STRIP_OFFSETS.map((y) => {
      const strip = transformPath(createRectangle(2 * Math.sqrt(204 ** 2 - y ** 2), 44, 6), { y });
      return drawSolid(transformPath(strip, { ...PLACEMENT, rotate }), 'cracker', {
        depth: 9,
        texture: 'baked',
        shadow: 0.7,
        shadowColor: '#8A4316',
      });
    });
  const drawAppleChunk = ([x, y]: Point): Drawing =>
    drawPatch(
      createBlob(random, x, y, 19, 11, { count: 5, rotate: random(-40, 40) }),
      '#FFDC7A',
      0.85,
    );
  const crimpedRim =
    createScallop(random, 252, 208, 218, 134, { count: 24, jitter: 0, bulge: 0.34 }) +
    createRingHole(252, 206, 184, 108);
  return [
    drawGroundShadow(252, 370, 190, 48),
    drawSolid('M36 220L468 220L432 318C390 424 114 424 72 318Z', 'blue', { depth: 28, shadow: 0 }),
    drawSolid(createEllipse(252, 208, 204, 124), 'syrup', {
      marks: scatterPoints(random, 252, 208, 184, 108, 30).map(drawAppleChunk),
    }),
    drawStrips(36),
    drawStrips(126),
    drawSolid(crimpedRim, 'golden', { depth: 12, texture: 'baked', shadow: 0.6 }),
    scaleDrawing(drawApple(random), { x: 404, y: 384, scale: 0.38 }),
  ];
}
