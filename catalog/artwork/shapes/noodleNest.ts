import { drawPatch, drawSolid, type Drawing } from '../kit/drawing';
import { formatPoint, mapRange, transformPoint } from '../kit/geometry';
import { getShades, type Material } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';
import type { Random } from '../kit/random';

type Coil = {
  x: number;
  y: number;
  radius: number;
  startAngle: number;
  sweep: number;
  tilt: number;
};

const STRAND_WIDTH = 12;

function drawCoil(random: Random, material: Material, coil: Coil): Drawing {
  const { x, y, radius, startAngle, sweep, tilt } = coil;
  return mapRange(3, (strandIndex) => {
    const strandStart = startAngle + random(-14, 14);
    const points = mapRange(25, (index) =>
      transformPoint([radius - strandIndex * 15, 0], {
        x,
        y: y - strandIndex * 2,
        rotate: strandStart + (sweep * index) / 24,
        scaleY: 0.66,
        tilt,
      }),
    );
    return drawSolid(createTube(`M${points.map(formatPoint).join('L')}`, STRAND_WIDTH), material, {
      depth: 4.5,
      shadow: 0.85,
      edge: 0.7,
    });
  });
}

/** Draws a heap of long noodles that fills the well of `drawPlate` or the opening of `drawBowl`. */
export function drawNoodleNest(random: Random, material: Material): Drawing {
  const [, , shade] = getShades(material);
  const mound = createEllipse(256, 248, 166, 104);
  const outerCoils = [270, 225, 315, 180, 0, 135, 45, 90].map((angle): Coil => {
    const [x, y] = transformPoint([104, 0], { x: 256, y: 250, rotate: angle, scaleY: 0.64 });
    return {
      x,
      y,
      radius: random(80, 92),
      startAngle: angle - 150,
      sweep: 310,
      tilt: random(-14, 14),
    };
  });
  const innerCoils: Coil[] = [
    { x: 250, y: 236, radius: 138, startAngle: -40, sweep: 290, tilt: 9 },
    { x: 262, y: 208, radius: 116, startAngle: -70, sweep: 350, tilt: -9 },
    { x: 254, y: 186, radius: 84, startAngle: -110, sweep: 360, tilt: 8 },
    { x: 258, y: 168, radius: 50, startAngle: -60, sweep: 340, tilt: -8 },
  ];
  return [
    drawSolid(mound, material, { marks: drawPatch(mound, shade, 0.75) }),
    [...outerCoils, ...innerCoils].map((coil) => drawCoil(random, material, coil)),
  ];
}
