import type { Drawing } from '../kit/drawing';
import { transformPath, type Transform } from '../kit/geometry';

/** Applies `transform` to every path of `drawing`. The light stays at the upper left. */
export function transformDrawing(drawing: Drawing, transform: Transform): Drawing {
  if (Array.isArray(drawing)) {
    return drawing.map((child) => transformDrawing(child, transform));
  }
  if (drawing.kind === 'scale' || drawing.kind === 'groundShadow') {
    throw new TypeError(`drawing must have a path, received kind ${drawing.kind}`);
  }
  const path = transformPath(drawing.path, transform);
  const { scale = 1 } = transform;
  switch (drawing.kind) {
    case 'solid':
      return {
        ...drawing,
        path,
        depth: drawing.depth && drawing.depth * scale,
        marks: drawing.marks && transformDrawing(drawing.marks, transform),
      };
    case 'patch':
      return { ...drawing, path, blur: drawing.blur * scale };
    case 'stroke':
      return { ...drawing, path, width: drawing.width * scale, blur: drawing.blur * scale };
    case 'clip':
      return { ...drawing, path, content: transformDrawing(drawing.content, transform) };
  }
}
