import {
  drawGroundShadow,
  drawPatch,
  drawSlab,
  drawSolid,
  drawStroke,
  type Drawing,
} from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { type Material } from '../kit/materials';
import { createEllipse } from '../kit/paths';

const PLACEMENT = { x: 252, y: 250, rotate: -8 };
const BODY =
  'M-48 -78C-112 -126 -76 -220 0 -220C76 -220 112 -126 48 -78L140 -84C198 -84 202 -4 146 2L82 14C84 60 112 110 134 150C160 206 84 236 52 188L0 116L-52 188C-84 236 -160 206 -134 150C-112 110 -84 60 -82 14L-146 2C-202 -4 -198 -84 -140 -84Z';
const RIGHT_CUFFS =
  'M134 -72Q150 -62 136 -50Q124 -40 138 -30Q152 -20 138 -10M56 164Q58 144 74 152Q88 158 88 142Q90 126 108 134';
const SMILE = 'M-32 -124Q0 -92 32 -124';

export function drawFood(): Drawing {
  const leftCuffs = transformPath(RIGHT_CUFFS, { scaleY: -1, tilt: 180 });
  const eyes = createEllipse(-25, -160, 10) + createEllipse(25, -160, 10);
  const drawButton = (material: Material, y: number): Drawing =>
    drawSolid(transformPath(createEllipse(0, y, 17), PLACEMENT), material, {
      depth: 8,
      gloss: 0.6,
      shadowColor: '#8A4316',
    });
  return [
    drawGroundShadow(280, 458, 156, 20, -7),
    drawSlab(transformPath(BODY, PLACEMENT), 'crust', 'crust', {
      thickness: 16,
      offsetX: 8,
      depth: 12,
      texture: 'baked',
      marks: [
        drawStroke(transformPath(RIGHT_CUFFS + leftCuffs + SMILE, PLACEMENT), '#FFFDF6', 9),
        drawPatch(transformPath(eyes, PLACEMENT), '#FFFDF6'),
      ],
    }),
    drawButton('red', -30),
    drawButton('green', 26),
  ];
}
