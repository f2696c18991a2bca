import { drawGroundShadow, drawSolid, type Drawing } from '../kit/drawing';
import { type Path } from '../kit/geometry';
import { createTube, samplePath } from '../kit/paths';
import { type Random } from '../kit/random';
import { PRETZEL_CRUST } from '../shapes/pretzel';
import { drawSalt } from '../shapes/salt';

const STICKS = [
  'M70 380L330 52',
  'M100 410L396 70',
  'M124 436L446 116',
  'M160 452L468 180',
  'M52 326L440 226',
  'M212 458L256 50',
  'M72 428L462 320',
];

export function drawFood(random: Random): Drawing {
  const drawStick = (centerline: Path): Drawing =>
    drawSolid(createTube(centerline, 33), PRETZEL_CRUST, {
      depth: 11,
      gloss: 0.5,
      shadow: 0.65,
      marks: drawSalt(random, samplePath(centerline, 30), 8),
    });
  return [drawGroundShadow(230, 446, 180, 26, -8), STICKS.map(drawStick)];
}
