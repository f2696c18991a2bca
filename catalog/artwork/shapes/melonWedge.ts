import { drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { getShades, type Material } from '../kit/materials';

const RIND = 'M-206 -62Q0 60 206 -62C200 56 110 124 0 124C-110 124 -200 56 -206 -62Z';
const SEED_CAVITY = 'M-168 -60C-80 -12 80 -12 168 -60C140 70 -140 70 -168 -60Z';
const RIND_EDGE = 'M204 -64C180 44 100 98 0 98C-100 98 -180 44 -204 -64';
const CUT_FACE = `${RIND_EDGE}L-166 -60C-100 30 100 30 166 -60Z`;

/** Draws a 412 px wide crescent at the origin. */
export function drawMelonWedge(flesh: Material, rind: Material, rindMarks: Drawing = []): Drawing {
  const [, , shade] = getShades(flesh);
  return [
    drawSolid(SEED_CAVITY, flesh, {
      depth: 8,
      texture: 'soft',
      marks: drawPatch(SEED_CAVITY, shade, 0.4),
    }),
    drawSolid(RIND, rind, { depth: 12, marks: rindMarks }),
    drawSolid(CUT_FACE, flesh, {
      depth: 5,
      shadow: 0,
      edge: 0.4,
      marks: [
        drawStroke(RIND_EDGE, '#E6F2A0', 36, 0.9, 5),
        drawStroke(RIND_EDGE, '#6DB842', 16, 1, 2),
        drawStroke('M-120 4Q-70 36 -10 34', '#fff', 8, 0.45, 4),
      ],
    }),
  ];
}
