import { drawGroundShadow, drawSlab, drawSolid, type Drawing } from '../kit/drawing';
import { getCyclicItem, type Path, type Point } from '../kit/geometry';
import { type Material } from '../kit/materials';
import { createBlob, createEllipse, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';

const GRAIN_MATERIALS: Material[] = [
  'white',
  'white',
  'cream',
  'white',
  'cream',
  'tortilla',
  'white',
];

export function drawFood(random: Random): Drawing {
  const drawGrain = ([x, y]: Point, index: number): Drawing =>
    drawSolid(
      createBlob(random, x, y, 16, 12, { jitter: 0.3, rotate: random(-50, 50) }),
      getCyclicItem(GRAIN_MATERIALS, index),
      { depth: 4, edge: 0.2, shadow: 0.35, shadowColor: '#B88D52' },
    );
  const drawCake = (top: Path, offsetX: number, thickness: number): Drawing =>
    drawSlab(top, 'cream', 'tortilla', {
      thickness,
      offsetX,
      texture: 'crumb',
      shadow: 0.8,
      finishPath: (path) => roughenPath(random, path, 2.6),
    });
  return [
    drawGroundShadow(172, 322, 140, 44),
    drawGroundShadow(344, 442, 120, 20),
    [236, 188, 140].map((y) => drawCake(createEllipse(168 + random(-6, 6), y, 138, 74), 0, 38)),
    scatterPoints(random, 168, 140, 126, 66, 17).map(drawGrain),
    drawCake(createEllipse(330, 300, 126, 130), 30, 14),
    scatterPoints(random, 330, 300, 115, 122, 18).map(drawGrain),
  ];
}
