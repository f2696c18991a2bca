import { drawGroundShadow, type Drawing } from '../kit/drawing';
import { transformPoint, type Transform } from '../kit/geometry';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { createFlutedSquare, drawDockedCracker } from '../shapes/dockedCracker';
import { drawSalt } from '../shapes/salt';

const PLACEMENTS: Transform[] = [
  { x: 190, y: 136, rotate: -18 },
  { x: 356, y: 176, rotate: 20 },
  { x: 124, y: 286, rotate: 12 },
  { x: 384, y: 326, rotate: -14 },
  { x: 250, y: 338, rotate: 32 },
];

export function drawFood(random: Random): Drawing {
  const drawSquare = (placement: Transform): Drawing => {
    const saltPoints = scatterPoints(random, 0, 0, 66, 60, 34).map((point) =>
      transformPoint(point, placement),
    );
    return drawDockedCracker(
      {
        outline: createFlutedSquare(168, 7, 11),
        holes: [[0, 0]],
        material: 'orange',
        marks: drawSalt(random, saltPoints, 4),
      },
      { ...placement, scaleY: 0.92 },
    );
  };
  return [drawGroundShadow(262, 422, 190, 32), PLACEMENTS.map(drawSquare)];
}
