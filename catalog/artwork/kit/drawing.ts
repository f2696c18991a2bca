import type { Path } from './geometry';
import { getShades, type Material, type Shades } from './materials';
import { createEllipse, extrudePath } from './paths';

export type Texture = 'crumb' | 'baked' | 'soft';

export type SolidOptions = {
  /** Roundness of the edge, in pixels. */
  depth?: number;
  /** Opacity of the specular highlight. */
  gloss?: number;
  texture?: Texture;
  /** Opacity of the shadow cast on the solids behind. */
  shadow?: number;
  shadowColor?: string;
  /** Opacity of the outline. */
  edge?: number;
  /** Painted on the surface and clipped to it. */
  marks?: Drawing;
};

type SlabOptions = SolidOptions & {
  thickness?: number;
  offsetX?: number;
  /** Applied to the outline of the side wall and of the top face, for example `roughenPath`. */
  finishPath?: (path: Path) => Path;
};

type Placement = { x: number; y: number; scale: number };
type Paint = { path: Path; color: string; opacity: number; blur: number };

export type Solid = { kind: 'solid'; path: Path; shades: Shades } & SolidOptions;

/** A tree of elements in painting order, back to front. */
export type Drawing =
  | Solid
  | ({ kind: 'patch' } & Paint)
  | ({ kind: 'stroke'; width: number } & Paint)
  | { kind: 'groundShadow'; content: Drawing }
  | { kind: 'clip'; path: Path; content: Drawing }
  | ({ kind: 'scale'; content: Drawing } & Placement)
  | Drawing[];

/** Draws one physical piece, lit from the upper left. */
export function drawSolid(path: Path, material: Material, options: SolidOptions = {}): Drawing {
  return { kind: 'solid', path, shades: getShades(material), ...options };
}

/** Draws a flat top face and its side wall. `path` must be clockwise. */
export function drawSlab(
  path: Path,
  topMaterial: Material,
  sideMaterial: Material,
  options: SlabOptions = {},
): Drawing {
  const { thickness = 20, offsetX = 0, shadow = 0.5, finishPath, ...topOptions } = options;
  const side = extrudePath(path, offsetX, thickness);
  const [, , sideShade] = getShades(sideMaterial);
  return [
    drawSolid(finishPath?.(side) ?? side, sideMaterial, {
      depth: Math.max(8, thickness * 0.45),
      texture: options.texture,
      shadow,
      shadowColor: options.shadowColor,
      marks:
        topMaterial === sideMaterial
          ? drawPatch('M0 0L512 0L512 512L0 512Z', sideShade, 0.35)
          : undefined,
    }),
    drawSolid(finishPath?.(path) ?? path, topMaterial, { depth: 6, ...topOptions, shadow: 0 }),
  ];
}

export function drawPatch(path: Path, color: string, opacity = 1, blur = 0): Drawing {
  return { kind: 'patch', path, color, opacity, blur };
}

export function drawStroke(
  path: Path,
  color: string,
  width: number,
  opacity = 1,
  blur = 0,
): Drawing {
  return { kind: 'stroke', path, color, width, opacity, blur };
}

/** Draws the shadow under a standing object. It is omitted inside `marks` and `clipDrawing`. */
export function drawGroundShadow(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX * 0.16,
  rotate = 0,
): Drawing {
  const ellipse = createEllipse(x + 6, y, radiusX, radiusY, rotate);
  return { kind: 'groundShadow', content: drawPatch(ellipse, '#4A3328', 0.18, 9) };
}

export function clipDrawing(path: Path, content: Drawing): Drawing {
  return { kind: 'clip', path, content };
}

/** Scales `content` about the canvas center, then moves that center to (`x`, `y`). */
export function scaleDrawing(content: Drawing, placement: Placement): Drawing {
  return { kind: 'scale', content, ...placement };
}
