import { drawSolid, scaleDrawing, type Drawing } from '../kit/drawing';
import { createTube } from '../kit/paths';
import { drawBowl } from '../kit/vessels';
import { drawDipSwirl } from '../shapes/dipSwirl';
import { drawStrawberry } from '../shapes/strawberry';
import { drawWholeBlueberry } from '../shapes/wholeBlueberry';

export function drawFood(): Drawing {
  return drawBowl('blue', [
    drawSolid(createTube('M360 200L436 76', 20, 36), 'steel', { depth: 8, gloss: 0.9 }),
    scaleDrawing(drawDipSwirl('milk'), { x: 256, y: 288, scale: 1.12 }),
    drawStrawberry({ x: 222, y: 180, scale: 0.46, rotate: -24 }),
    drawWholeBlueberry([304, 186], 28, 10),
    drawWholeBlueberry([340, 226], 28, 50),
    drawWholeBlueberry([282, 236], 28, -30),
    drawWholeBlueberry([168, 240], 28, -10),
  ]);
}
