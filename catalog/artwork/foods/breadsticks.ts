import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Path } from '../kit/geometry';
import { createEllipse, createTube, samplePath } from '../kit/paths';
import type { Random } from '../kit/random';

const STICKS = ['M226 400L118 104', 'M290 400L396 108', 'M246 400L206 66', 'M268 400L306 64'];

export function drawFood(random: Random): Drawing {
  const drawBreadstick = (centerline: Path): Drawing => {
    const twists = samplePath(centerline, 46)
      .map(([x, y]) => transformPath('M-32 16Q4 10 32 -16', { x, y }))
      .join('');
    const salt = samplePath(centerline, 9)
      .map(([x, y]) => createEllipse(x + random(-20, 20), y, 2))
      .join('');
    return drawSolid(createTube(centerline, 66), 'dough', {
      depth: 18,
      texture: 'baked',
      shadow: 0.7,
      marks: [
        drawStroke(centerline, '#DE9034', 44, 0.9, 7),
        drawStroke(twists, '#FFEDBC', 8, 0.85, 2.5),
        drawPatch(salt, '#fff', 0.85),
      ],
    });
  };
  const checks = mapRange(
    6,
    (index) =>
      `M${136 + index * 48} 270L${166 + index * 36} 490M110 ${280 + index * 44}Q256 ${340 + index * 44} 402 ${280 + index * 44}`,
  );
  return [
    drawGroundShadow(256, 462, 124, 20),
    drawSolid(createEllipse(256, 290, 128, 34), 'white', { depth: 5 }),
    STICKS.map(drawBreadstick),
    drawBreadstick('M256 400L258 140'),
    drawSolid('M128 290C160 338 352 338 384 290L354 446C340 484 172 484 158 446Z', 'white', {
      depth: 26,
      marks: checks.map((check) => drawStroke(check, '#EA3339', 20, 0.55)),
    }),
  ];
}
