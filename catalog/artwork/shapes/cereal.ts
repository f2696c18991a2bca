import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { transformPath, type Point } from '../kit/geometry';
import { getShades, type Material, type Shades } from '../kit/materials';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { createRingHole } from './ringHole';

export const TOASTED_OAT: Shades = ['#FCE2A6', '#EDBC68', '#B87A2E'];

export function drawCerealRing(random: Random, [x, y]: Point, material: Material): Drawing {
  const transform = { x, y, scaleY: random(0.74, 0.98), tilt: random(-35, 35) };
  return drawSolid(
    transformPath(createEllipse(0, 0, 31) + createRingHole(0, 0, 11.5), transform),
    material,
    { depth: 8, texture: 'baked', shadow: 0.7 },
  );
}

/** Draws the shaded mass that shows between the pieces in `drawBowl`. */
export function drawBowlFiller(material: Material): Drawing {
  const mass = createEllipse(256, 240, 184, 92);
  return drawSolid(mass, material, { marks: drawPatch(mass, getShades(material)[2], 0.75) });
}
