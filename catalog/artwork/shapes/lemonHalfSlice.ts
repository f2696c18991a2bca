import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath, type Path, type Transform } from '../kit/geometry';

const RIND = 'M-62 0L62 0C58 70 -58 70 -62 0Z';
const PITH = 'M-54 0L54 0C50 58 -50 58 -54 0Z';
const PULP = 'M-48 2L48 2C44 50 -44 50 -48 2Z';
const MEMBRANES = 'M0 2L0 42M0 2L-32 30M0 2L32 30';

/** Draws half a slice, 124 px wide before `transform`, with its cut edge on top. */
export function drawLemonHalfSlice(transform: Transform): Drawing {
  const transformLocal = (path: Path): Path => transformPath(path, transform);
  return drawSolid(transformLocal(RIND), 'yellow', {
    depth: 7,
    marks: [
      drawPatch(transformLocal(PITH), '#FFFBE0'),
      drawPatch(transformLocal(PULP), '#FFE766'),
      drawStroke(transformLocal(MEMBRANES), '#FFFBE0', 3.5),
    ],
  });
}
