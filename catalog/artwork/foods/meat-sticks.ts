import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Transform } from '../kit/geometry';
import { type Shades } from '../kit/materials';
import { createEllipse, createRectangle, roughenPath } from '../kit/paths';
import { scatterPoints } from '../kit/points';
import { type Random } from '../kit/random';

const CURED_MEAT: Shades = ['#CC6444', '#9C3524', '#5C1814'];
const WRAPPER = 'M-42 20L-20 36L0 18L22 36L42 20L42 226L-42 226Z';

export function drawFood(random: Random): Drawing {
  const drawStick = (transform: Transform): Drawing => {
    const wrinkles = mapRange(22, (index) =>
      transformPath('M0 -20Q5 0 0 20', { x: random(-20, 20), y: index * 18 - 190 }),
    );
    const fatSpecks = scatterPoints(random, 0, 194, 20, 14, 10).map(([x, y]) =>
      createEllipse(x, y, random(2, 3.6)),
    );
    return [
      drawSolid(
        roughenPath(random, transformPath(createRectangle(56, 424, 24), transform), 1.4, 12),
        CURED_MEAT,
        {
          depth: 15,
          gloss: 0.45,
          texture: 'crumb',
          marks: drawStroke(transformPath(wrinkles.join(''), transform), '#5C1814', 3, 0.5, 1),
        },
      ),
      drawSolid(transformPath(createEllipse(0, 194, 26, 20), transform), 'sausage', {
        depth: 4,
        shadow: 0,
        marks: drawPatch(transformPath(fatSpecks.join(''), transform), '#FFD9C4', 0.9),
      }),
    ];
  };
  const wrapped = { x: 176, y: 240, rotate: 24 };
  return [
    drawGroundShadow(220, 448, 170, 22),
    drawStick(wrapped),
    drawSolid(transformPath(WRAPPER, wrapped), 'yellow', {
      gloss: 0.5,
      marks: [
        drawPatch(transformPath('M-44 96L44 66L44 146L-44 176Z', wrapped), '#EA3339'),
        drawStroke(transformPath('M-42 204L42 204M-42 214L42 214', wrapped), '#E39B0C', 3),
      ],
    }),
    drawStick({ x: 274, y: 260, rotate: 29 }),
    drawStick({ x: 350, y: 284, rotate: 33 }),
  ];
}
