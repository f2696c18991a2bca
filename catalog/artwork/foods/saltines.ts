import { drawGroundShadow, drawPatch, type Drawing } from '../kit/drawing';
import { transformPath, transformPoint, type Transform } from '../kit/geometry';
import { createBlob } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { createFlutedSquare, drawDockedCracker } from '../shapes/dockedCracker';
import { createGridPoints } from '../shapes/gridPoints';
import { drawSalt } from '../shapes/salt';

const HOLES = [...createGridPoints(3, 3, 72), ...createGridPoints(2, 2, 72)];
const BLISTER_CENTERS = [...createGridPoints(2, 3, 72), ...createGridPoints(3, 2, 72)];

export function drawFood(random: Random): Drawing {
  const drawSaltine = (transform: Transform): Drawing => {
    const blisters = BLISTER_CENTERS.map(([x, y]) =>
      createBlob(random, x, y, random(10, 19), random(9, 15)),
    );
    const saltPoints = scatterPoints(random, 0, 0, 104, 104, 36).map((point) =>
      transformPoint(point, transform),
    );
    const marks = [
      drawPatch(transformPath(blisters.join(''), transform), '#E39A38', 0.6, 5),
      drawSalt(random, saltPoints, 4.5),
    ];
    return drawDockedCracker(
      { outline: createFlutedSquare(232, 13, 6), holes: HOLES, material: 'cream', marks },
      transform,
    );
  };
  return [
    drawGroundShadow(170, 304, 134, 46),
    drawGroundShadow(340, 436, 126, 18, 6),
    [24, 30, 20, 26].map((rotate, index) =>
      drawSaltine({ x: 182, y: 244 - index * 28, rotate, scaleY: 0.6 }),
    ),
    drawSaltine({ x: 350, y: 306, rotate: 8, scaleY: 0.96 }),
  ];
}
