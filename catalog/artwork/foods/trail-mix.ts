import { drawSolid, type Drawing } from '../kit/drawing';
import { getCyclicItem, type Point } from '../kit/geometry';
import { type Material, type Shades } from '../kit/materials';
import { createBlob, createEllipse } from '../kit/paths';
import { createMoundPoints } from '../kit/points';
import { type Random } from '../kit/random';
import { drawBowl } from '../kit/vessels';
import { drawCandyButton } from '../shapes/candyShell';
import { drawAlmond, drawCashew, drawPeanutKernel } from '../shapes/nuts';

const RAISIN: Shades = ['#8A5060', '#552838', '#2E1220'];
const CANDY_COLORS: Material[] = ['red', 'navy', 'yellow', 'green'];

export function drawFood(random: Random): Drawing {
  const drawPiece = ([x, y]: Point, index: number): Drawing => {
    const rotate = random(0, 360);
    switch (index % 5) {
      case 0:
        return drawAlmond({ x, y, rotate, scale: 0.42 });
      case 1:
        return drawCashew({ x, y, rotate, scale: 0.42 });
      case 2:
        return drawSolid(createBlob(random, x, y, 32, 23, { rotate, count: 13 }), RAISIN, {
          depth: 9,
          texture: 'crumb',
          gloss: 0.3,
        });
      case 3:
        return drawPeanutKernel({ x, y, rotate, scale: 0.7 });
      default:
        return drawCandyButton(getCyclicItem(CANDY_COLORS, index), [x, y - 8], 24, random(-30, 30));
    }
  };
  return drawBowl('teal', [
    drawSolid(createEllipse(256, 240, 176, 92), 'cocoa'),
    createMoundPoints(random, 54, 130).map(drawPiece),
  ]);
}
