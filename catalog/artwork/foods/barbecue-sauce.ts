import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { drawCap, drawLabelPicture } from '../kit/packages';
import { drawBottleWithDip } from '../shapes/bottleWithDip';

const SAUCE: Shades = ['#B85634', '#822C18', '#4A140C'];
const BOTTLE =
  'M218 76L294 76L300 150C304 186 372 196 372 256L364 440C362 494 150 494 148 440L140 256C140 196 208 186 212 150Z';
const LABEL = 'M130 250Q256 216 382 250L382 420Q256 462 130 420Z';
const NECK_BAND = 'M200 104Q256 124 312 104L312 140Q256 160 200 140Z';
const FLAME =
  'M150 250C100 190 150 150 156 100C186 116 196 134 200 152C204 100 230 60 270 30C266 90 312 104 314 156C330 144 342 126 346 104C396 160 404 210 362 250Z';

function drawGrill(): Drawing {
  return [
    drawSolid(FLAME, 'tomato', {
      shadow: 0,
      marks: drawPatch(transformPath(FLAME, { x: 108, y: 112, scale: 0.58 }), '#FFD23E'),
    }),
    drawStroke('M210 360L170 460M302 360L342 460', '#3A3F52', 24),
    drawPatch('M80 250L432 250C424 430 88 430 80 250Z', '#3A3F52'),
    drawStroke('M74 250L438 250', '#8592A8', 22),
  ];
}

export function drawFood(): Drawing {
  const bottle = [
    drawGroundShadow(256, 468, 120, 18),
    drawSolid(BOTTLE, SAUCE, {
      depth: 26,
      shadow: 0,
      marks: [
        drawPatch(LABEL + NECK_BAND, '#F58A24'),
        drawLabelPicture(drawGrill(), 256, 336, 86),
        drawStroke('M210 196Q176 212 166 236', '#fff', 10, 0.5, 3),
      ],
    }),
    drawCap('darkChocolate', 256, 38, 48, 44),
  ];
  return drawBottleWithDip(bottle, SAUCE);
}
