import { drawGroundShadow, drawSlab, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import type { Shades } from '../kit/materials';
import { createEllipse, createTube } from '../kit/paths';

const GRAVY: Shades = ['#CC9054', '#A0622E', '#683618'];
const BOAT = 'M40 150L400 170C410 280 350 362 240 362C110 362 110 240 40 150Z';
const RIM =
  'M36 140C70 112 120 138 180 128C290 106 400 122 402 172C402 222 300 244 220 236C130 228 100 176 42 158Q30 150 36 140Z';
const SURFACE =
  'M44 146C90 136 120 154 184 144C290 124 384 138 386 174C384 210 296 230 222 222C140 214 110 168 44 152Z';
const DRIP =
  'M62 144C30 134 28 164 32 190C34 210 22 222 24 238C28 262 62 260 62 236C60 212 44 190 60 160Z';

export function drawFood(): Drawing {
  return [
    drawGroundShadow(248, 400, 190, 46),
    drawSlab(createEllipse(248, 374, 196, 60), 'blue', 'blue', { thickness: 10, shadow: 0 }),
    drawSolid(createTube('M390 186C480 110 512 280 356 304', 26), 'milk', { depth: 9, shadow: 0 }),
    drawSolid('M200 340L284 340L322 378C300 406 184 406 162 378Z', 'milk', {
      shadowColor: '#3F76B8',
    }),
    drawSolid(BOAT, 'milk', {
      depth: 34,
      marks: drawStroke('M84 204C170 292 330 290 406 222', '#74B0E4', 12),
    }),
    drawSolid(RIM, 'milk', { depth: 5, shadow: 0.3 }),
    drawSolid(DRIP, GRAVY, { depth: 8, gloss: 0.6 }),
    drawSolid(SURFACE, GRAVY, {
      depth: 9,
      shadow: 0,
      edge: 0.3,
      marks: drawStroke('M190 174Q250 150 320 164M230 198Q290 204 340 182', '#EDBE88', 6, 0.7, 2),
    }),
  ];
}
