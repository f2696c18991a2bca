import { drawGroundShadow, drawPatch, drawSolid, drawStroke, type Drawing } from '../kit/drawing';
import { mapRange, transformPoint } from '../kit/geometry';
import { createRoundedPolygon, createTube } from '../kit/paths';

const CUP = 'M136 190L376 190L360 418C354 482 158 482 152 418Z';
const LID =
  'M128 190C132 150 170 128 206 120C222 100 218 60 232 46Q258 34 282 46C296 60 290 100 306 120C342 128 380 150 384 190L384 214C350 258 162 258 128 214Z';
const STAR = createRoundedPolygon(
  mapRange(10, (index) =>
    transformPoint([0, index % 2 === 0 ? -70 : -34], { x: 256, y: 356, rotate: index * 36 }),
  ),
  9,
);

export function drawFood(): Drawing {
  return [
    drawGroundShadow(256, 454, 136, 22),
    ['M144 244C30 196 24 380 150 388', 'M368 244C482 196 488 380 362 388'].map((centerline) =>
      drawSolid(createTube(centerline, 32), 'orange', { depth: 11, shadow: 0 }),
    ),
    drawSolid(CUP, 'teal', {
      depth: 32,
      shadow: 0.3,
      marks: [drawPatch(STAR, '#FFF08A'), drawStroke('M172 270L182 410', '#fff', 12, 0.5, 3)],
    }),
    drawSolid(LID, 'orange', {
      depth: 20,
      gloss: 0.5,
      marks: [
        drawStroke('M128 184C166 226 346 226 384 184', '#D4560C', 4, 0.6),
        drawStroke('M244 54L270 54', '#A8400A', 7),
      ],
    }),
  ];
}
