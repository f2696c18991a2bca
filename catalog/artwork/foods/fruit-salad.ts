import { drawSolid, type Drawing } from '../kit/drawing';
import type { Transform } from '../kit/geometry';
import { createEllipse } from '../kit/paths';
import type { Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawBananaCoin } from '../shapes/bananaCoin';
import { drawFruitCube } from '../shapes/fruitCube';
import { drawKiwiFace } from '../shapes/kiwiFace';
import { drawStrawberry } from '../shapes/strawberry';
import { transformDrawing } from '../shapes/transformDrawing';
import { drawWholeBlueberry } from '../shapes/wholeBlueberry';

function drawKiwiSlice(transform: Transform): Drawing {
  return transformDrawing(
    drawSolid(createEllipse(0, 0, 116), 'pea', { depth: 12, marks: drawKiwiFace() }),
    transform,
  );
}

export function drawFood(random: Random): Drawing {
  return drawBowl('blue', [
    drawSolid(createEllipse(256, 240, 186, 86), 'orange'),
    drawFruitCube('yellow', { x: 236, y: 136, rotate: 12 }),
    drawKiwiSlice({ x: 338, y: 158, scale: 0.58, scaleY: 0.92 }),
    drawStrawberry({ x: 154, y: 172, scale: 0.52, rotate: -28 }),
    drawFruitCube('orange', { x: 406, y: 226, rotate: -14, scale: 0.9 }),
    drawFruitCube('yellow', { x: 104, y: 240, rotate: 16, scale: 0.88 }),
    drawBananaCoin(random, { x: 250, y: 200, scale: 0.74, scaleY: 0.8 }),
    drawKiwiSlice({ x: 176, y: 276, scale: 0.54, scaleY: 0.86 }),
    drawFruitCube('orange', { x: 268, y: 296, rotate: 10, scale: 0.9 }),
    drawStrawberry({ x: 346, y: 264, scale: 0.48, rotate: 24 }),
    drawWholeBlueberry([290, 132], 25, 20),
    drawWholeBlueberry([234, 258], 25, -20),
    drawWholeBlueberry([96, 196], 23, -30),
    drawWholeBlueberry([408, 274], 24, 10),
  ]);
}
