import { drawSolid, type Drawing } from '../kit/drawing';
import { mapRange, transformPath, type Transform } from '../kit/geometry';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';
import { drawHighlight } from './highlight';
import { transformDrawing } from './transformDrawing';

export const TOMATO_SKIN: Shades = ['#FF8662', '#F03A28', '#AE1620'];

/** Draws a tomato with a radius of 100 px before `transform`. */
export function drawWholeTomato(transform: Transform): Drawing {
  const sepals = mapRange(5, (index) =>
    drawSolid(
      transformPath('M-4 0C10 -18 30 -10 58 4C30 10 10 16 -4 0Z', {
        y: -70,
        rotate: index * 72 + 10,
        scaleY: 0.62,
      }),
      'leaf',
      { depth: 5, shadowColor: '#8A1018' },
    ),
  );
  return transformDrawing(
    [
      drawSolid(createEllipse(0, 0, 100, 94), TOMATO_SKIN, {
        depth: 34,
        shadow: 0.55,
        marks: drawHighlight(-54, -24, 22, 0.7),
      }),
      sepals,
      drawSolid(createTube('M0 -72Q-2 -92 8 -108', 13), 'pea', { depth: 5 }),
    ],
    transform,
  );
}
