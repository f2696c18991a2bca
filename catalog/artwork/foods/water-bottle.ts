import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { drawCap } from '../kit/packages';

const BOTTLE =
  'M220 72L292 72C292 110 354 120 354 190L354 206Q344 216 354 226L354 376Q344 386 354 396L354 446C354 494 158 494 158 446L158 396Q168 386 158 376L158 226Q168 216 158 206L158 190C158 120 220 110 220 72Z';
const AIR = 'M150 60L362 60L362 150Q256 178 150 150Z';
const RIBS = 'M160 214Q256 240 352 214M160 386Q256 414 352 386M160 420Q256 448 352 420';
const LABEL = 'M150 244Q256 274 362 244L362 356Q256 388 150 356Z';
const DROP = 'M256 272C268 296 288 310 288 330C288 370 224 370 224 330C224 310 244 296 256 272Z';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 470, 112, 17),
    drawSolid(BOTTLE, 'water', {
      depth: 22,
      shadow: 0,
      marks: [
        drawPatch(AIR, '#fff', 0.55),
        drawStroke(RIBS, '#4E9EDB', 5, 0.5, 1),
        drawStroke(transformPath(RIBS, { y: 6 }), '#fff', 4, 0.7),
        drawPatch(LABEL, '#3C86DE'),
        drawPatch(DROP, '#fff'),
        drawStroke('M216 126Q184 154 184 196L184 440', '#fff', 11, 0.6, 2),
      ],
    }),
    drawCap('navy', 256, 36, 46, 36),
  ];
}
