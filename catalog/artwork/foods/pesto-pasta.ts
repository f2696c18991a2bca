import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createScallop, roughenPath } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawPlate } from '../kit/vessels';
import { createFlecks } from '../shapes/flecks';
import { drawNoodleNest } from '../shapes/noodleNest';

const PESTO_COATING: Shades = ['#F4F2A8', '#CCD86C', '#6A9A30'];
const PESTO: Shades = ['#A4CC4E', '#6CA632', '#386E22'];
const BASIL_LEAF = 'M0 0C-34 -16 -30 -62 0 -88C30 -62 34 -16 0 0Z';
const LEAF_VEINS = 'M0 -4L0 -72M0 -22L-15 -38M0 -22L15 -38M0 -44L-11 -57M0 -44L11 -57';

function drawBasilLeaf(rotate: number): Drawing {
  const transform = { x: 258, y: 182, rotate, scale: 0.94 };
  return drawSolid(transformPath(BASIL_LEAF, transform), 'leaf', {
    depth: 9,
    gloss: 0.4,
    marks: drawStroke(transformPath(LEAF_VEINS, transform), '#B6E486', 2.5, 0.7),
  });
}

export function drawFood(random: Random): Drawing {
  const area = { x: 256, y: 250, radiusX: 180, radiusY: 114 };
  return drawPlate([
    drawNoodleNest(random, PESTO_COATING),
    drawPatch(createFlecks(random, area, 38, 12), '#5E9E2C', 0.4, 3),
    drawPatch(createFlecks(random, area, 17, 3), '#2F7A2C', 0.75),
    drawSolid(
      roughenPath(random, createScallop(random, 256, 190, 74, 40, { count: 7, bulge: 0.25 })),
      PESTO,
      { depth: 9, texture: 'crumb', gloss: 0.4 },
    ),
    [-52, 38].map(drawBasilLeaf),
  ]);
}
