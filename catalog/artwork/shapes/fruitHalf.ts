import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Path } from '../kit/geometry';
import type { Material } from '../kit/materials';
import { createSmoothPath, samplePath } from '../kit/paths';

type FruitHalf = {
  /** The cut face, centered on the origin and symmetric about the x axis. */
  outline: Path;
  skin: Material;
  flesh: Material;
  /** Size of the flesh as a ratio of `outline`. */
  fleshScale?: number;
  skinMarks?: Drawing;
  fleshMarks: Drawing;
};

const DOME_STRETCH = 1.32;

/** Draws a halved fruit at the origin, with its rounded skin visible on the positive y side. */
export function drawFruitHalf({
  outline,
  skin,
  flesh,
  fleshScale = 0.95,
  skinMarks,
  fleshMarks,
}: FruitHalf): Drawing {
  const dome = createSmoothPath(
    samplePath(outline, 6).map(([x, y]) => [x, y > 0 ? y * DOME_STRETCH : y]),
  );
  return [
    drawSolid(dome, skin, { depth: 22, marks: skinMarks }),
    drawSolid(outline, skin, { depth: 3, shadow: 0.25 }),
    drawSolid(transformPath(outline, { scale: fleshScale }), flesh, {
      depth: 4,
      shadow: 0,
      marks: fleshMarks,
    }),
  ];
}
