import type { Drawing } from '../kit/drawing';
import { drawSwissWedge } from '../shapes/swissWedge';

export function drawFood(): Drawing {
  return drawSwissWedge();
}
