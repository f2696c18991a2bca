import { drawGroundShadow, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { formatPoint, mapRange, transformPoint } from '../kit/geometry';
import { createEllipse, extrudePath } from '../kit/paths';
import { drawStrawberry } from '../shapes/strawberry';

const STRIP =
  'M190 246L390 176C380 250 420 290 476 330L470 348L446 346L440 366L414 364L406 386L380 382L372 404L344 400L336 422L308 418L298 440L270 436L256 456C190 410 130 350 128 286Z';
const ROLL_END = createEllipse(122, 226, 76, 84);

export function drawFood(): Drawing {
  const spiral = mapRange(110, (index) =>
    formatPoint(
      transformPoint([6 + index * 0.6, 0], {
        x: 122,
        y: 226,
        rotate: 70 - index * 10,
        scaleY: 1.1,
      }),
    ),
  );
  return [
    drawGroundShadow(290, 366, 170, 60, 10),
    drawGroundShadow(128, 460, 60),
    drawSlab(STRIP, 'red', 'crimson', {
      thickness: 7,
      depth: 8,
      texture: 'soft',
      marks: [
        drawStroke('M216 356L404 286', '#fff', 16, 0.4, 7),
        drawStroke('M150 310L400 214', '#740C2A', 40, 0.5, 12),
      ],
    }),
    drawSolid(extrudePath(ROLL_END, 226, -84), 'red', {
      depth: 30,
      texture: 'soft',
      marks: drawStroke('M186 156L352 94', '#fff', 12, 0.55, 4),
    }),
    drawSolid(ROLL_END, 'red', {
      depth: 5,
      shadow: 0,
      marks: drawStroke(`M${spiral.join('L')}`, '#8A0E28', 7, 0.85),
    }),
    drawStrawberry({ x: 112, y: 384, rotate: -18, scale: 0.62 }),
  ];
}
