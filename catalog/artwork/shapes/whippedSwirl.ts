import { drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';

const TIERS = [
  {
    outline: 'M60 388C40 320 130 290 256 280C380 270 470 310 452 380C430 470 90 474 60 388Z',
    ridges:
      'M110 420C220 430 350 390 410 316M76 376C170 392 290 366 350 320M240 444C330 436 410 400 444 350',
  },
  {
    outline: 'M108 296C96 236 170 216 256 204C340 190 412 216 404 270C390 350 130 384 108 296Z',
    ridges: 'M150 326C240 326 340 286 376 224M120 284C190 296 280 270 322 228',
  },
  {
    outline:
      'M166 212C156 160 236 140 252 104Q260 82 252 60C312 76 356 140 346 186C334 250 180 280 166 212Z',
    ridges: 'M200 234C280 214 320 160 286 94M178 198C240 186 280 150 268 100',
  },
];

/** Draws a piped peak of whipped cream that fills the canvas, with its base at y = 445. */
export function drawWhippedSwirl(): Drawing {
  return TIERS.map(({ outline, ridges }) =>
    drawSolid(outline, 'white', {
      depth: 22,
      marks: [
        drawStroke(ridges, '#D9C7A8', 10, 0.65, 3),
        drawStroke(transformPath(ridges, { y: -8 }), '#fff', 7),
      ],
    }),
  );
}
