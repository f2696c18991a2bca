import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { transformPath } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createRectangle, extrudePath, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';

const FUDGE: Shades = ['#7E4A30', '#552A1A', '#30140C'];

export function drawFood(random: Random): Drawing {
  const drawSquare = (x: number, y: number, rotate: number): Drawing => {
    const transform = { x, y, rotate, scaleY: 0.56 };
    const cracks = transformPath(
      scatterPoints(random, 0, 0, 136, 136, 58)
        .map(([crackX, crackY]) =>
          transformPath('M-36 4L-14 -8L6 4L34 -6M6 4L12 26', {
            x: crackX,
            y: crackY,
            rotate: random(0, 360),
          }),
        )
        .join(''),
      transform,
    );
    const top = transformPath(createRectangle(290, 290, 16), transform);
    return [
      drawSolid(roughenPath(random, extrudePath(top, 0, 92), 2.6), FUDGE, {
        depth: 18,
        texture: 'crumb',
        shadow: 0.8,
      }),
      drawSolid(roughenPath(random, top, 2.4, 12), 'chocolate', {
        depth: 5,
        texture: 'soft',
        marks: [
          drawPatch(top, '#B98058', 0.3),
          drawStroke(transformPath(cracks, { y: 3 }), '#D2A07A', 3, 0.7),
          drawStroke(cracks, '#482012', 3.5, 0.85),
        ],
      }),
    ];
  };
  return [drawGroundShadow(256, 392, 208, 70), drawSquare(260, 270, 52), drawSquare(250, 154, 28)];
}
