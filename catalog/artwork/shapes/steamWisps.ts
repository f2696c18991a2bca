import { drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { createTube } from '../kit/paths';

const WISP = createTube('M0 0C-26 -26 24 -44 0 -76', 15, 6);

export function drawSteamWisps(bases: Point[]): Drawing {
  return bases.map(([x, y]) =>
    drawSolid(transformPath(WISP, { x, y }), 'milk', { depth: 4, shadow: 0, edge: 0.3 }),
  );
}
