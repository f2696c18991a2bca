import { drawGroundShadow, drawSlab, drawSolid, type Drawing } from '../kit/drawing';
import { createEllipse, createTube } from '../kit/paths';
import { drawDairyBlock } from '../shapes/dairyBlock';

function drawCube(x: number, y: number, rotate: number): Drawing {
  return drawDairyBlock({ x, y, rotate, width: 92, length: 92, height: 78 }, 'cheddar');
}

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 380, 216, 84),
    drawSlab(createEllipse(256, 316, 232, 128), 'wheat', 'wheat', { thickness: 18, shadow: 0 }),
    drawCube(122, 232, 34),
    drawCube(390, 240, 52),
    drawCube(254, 222, 48),
    drawCube(252, 146, 40),
    drawSolid(createTube('M254 144L276 44', 10), 'wood', { depth: 4, shadowColor: '#E8860F' }),
    drawSolid(createEllipse(277, 44, 17), 'red', { depth: 8, gloss: 0.6 }),
    drawCube(178, 310, 56),
    drawCube(320, 316, 36),
  ];
}
