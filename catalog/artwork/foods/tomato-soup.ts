import { drawGroundShadow, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { drawSoupBowl, drawSoupSpoon } from '../shapes/soupBowl';
import { drawWholeTomato } from '../shapes/wholeTomato';

const SOUP: Shades = ['#FA8450', '#E8502A', '#B02C16'];
const SWIRL =
  'M244 240C270 226 290 250 254 258C196 266 180 222 244 212C330 204 350 274 256 282C200 284 160 268 148 246';

export function drawFood(): Drawing {
  return [
    drawSoupBowl('teal', SOUP, [drawStroke(SWIRL, '#FFB88C', 7, 0.75, 2), drawSoupSpoon()]),
    drawGroundShadow(116, 452, 72, 14),
    drawWholeTomato({ x: 116, y: 388, scale: 0.74, rotate: -8 }),
  ];
}
