import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { createEllipse, createRoundedPolygon } from '../kit/paths';
import { drawStripedStraw } from '../shapes/drinkingStraw';

const HUSK =
  'M150 150L362 150C420 190 446 250 440 310C430 420 340 474 256 474C172 474 82 420 72 310C66 250 92 190 150 150Z';
const HUSK_RIDGES = 'M160 220Q120 340 190 450M270 240Q280 360 262 466M366 216Q400 330 336 446';
const TRIMMED_TOP = createRoundedPolygon(
  [
    [166, 124],
    [346, 124],
    [402, 190],
    [356, 226],
    [296, 230],
    [250, 246],
    [196, 228],
    [150, 224],
    [110, 190],
  ],
  12,
);

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 460, 150, 22),
    drawSolid(HUSK, 'pea', {
      depth: 42,
      shadow: 0,
      marks: [
        drawStroke(HUSK_RIDGES, '#35842B', 9, 0.35, 4),
        drawStroke('M110 250Q96 300 112 350', '#fff', 12, 0.45, 4),
      ],
    }),
    drawSolid(TRIMMED_TOP, 'oat', {
      depth: 8,
      texture: 'baked',
      marks: drawStroke('M190 160L152 222M250 170L250 242M322 160L354 224', '#B88D52', 3, 0.5),
    }),
    drawSolid(createEllipse(256, 136, 98, 42), 'white', {
      depth: 6,
      marks: [
        drawPatch(createEllipse(256, 136, 72, 28), '#C4B394'),
        drawPatch(createEllipse(256, 143, 64, 21), '#DDF0F4'),
      ],
    }),
    drawStripedStraw('M270 142L296 56Q302 38 322 36L384 32', '#F2608C'),
  ];
}
