import { drawGroundShadow, type Drawing } from '../kit/drawing';
import { drawFruitLeaf } from '../shapes/fruitLeaf';
import { drawWholeBlueberry } from '../shapes/wholeBlueberry';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 412, 206, 34),
    drawFruitLeaf({ x: 290, y: 150, rotate: -28, scale: 1.2 }),
    drawWholeBlueberry([252, 250], 84, 0),
    drawWholeBlueberry([246, 150], 76, -10),
    drawWholeBlueberry([168, 238], 80, -40),
    drawWholeBlueberry([332, 238], 82, 30),
    drawWholeBlueberry([106, 338], 78, -24),
    drawWholeBlueberry([408, 338], 76, 50),
    drawWholeBlueberry([256, 354], 92, 8),
  ];
}
