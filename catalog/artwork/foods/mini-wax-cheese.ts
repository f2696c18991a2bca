import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createEllipse, extrudePath } from '../kit/paths';

const WHOLE_TOP = createEllipse(326, 148, 142, 80);
const OPEN_TOP = createEllipse(204, 276, 152, 86);
const WAX_SHELL =
  'M44 312Q46 296 54 308C90 410 318 410 354 308Q362 296 364 312L364 350C360 486 48 486 44 350Z';
const PULL_TAB = 'M404 240L440 222L482 268Q486 276 478 282L456 296Q448 300 442 292Z';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(334, 276, 140, 40),
    drawGroundShadow(210, 430, 164, 36),
    drawSolid(extrudePath(WHOLE_TOP, 0, 72), 'red', {
      depth: 28,
      gloss: 0.6,
      shadow: 0,
      marks: [
        drawPatch(createEllipse(324, 146, 124, 64), '#FF7A68', 0.5, 6),
        drawStroke(
          'M184 180C210 276 442 276 468 180M184 202C210 298 442 298 468 202',
          '#A3122B',
          3,
          0.7,
        ),
      ],
    }),
    drawSolid(PULL_TAB, 'coral', { depth: 6, shadowColor: '#7A1020' }),
    drawSolid(extrudePath(OPEN_TOP, 0, 70), 'cream', {
      depth: 20,
      shadowColor: '#7A1020',
      marks: [
        drawPatch(extrudePath(OPEN_TOP, 0, 70), '#F8DC8E', 0.8),
        drawPatch(OPEN_TOP, '#FFF6D0', 1, 5),
      ],
    }),
    drawSolid(WAX_SHELL, 'red', { depth: 18, gloss: 0.6 }),
  ];
}
