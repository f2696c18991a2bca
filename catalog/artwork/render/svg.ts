import type { Drawing, Solid } from '../kit/drawing';
import { CANVAS_SIZE, type Path } from '../kit/geometry';
import { formatFilterRegion, formatLightingFilter } from './filters';

/** Collects the markup that goes outside the painting order. */
type Context = {
  definitions: string[];
  silhouettes: string[];
  groundShadows: string[];
  /** The SVG transform list from the current element to the canvas. */
  transform: string;
};

function addDefinition(context: Context, formatDefinition: (id: string) => string): string {
  const id = `d${context.definitions.length}`;
  context.definitions.push(formatDefinition(id));
  return id;
}

function formatBlurAttribute(context: Context, path: Path, blur: number, strokeWidth = 0): string {
  if (blur === 0 || path === '') {
    return '';
  }
  const region = formatFilterRegion(path, blur * 3 + strokeWidth / 2);
  const filterId = addDefinition(
    context,
    (id) => `<filter id="${id}" ${region}><feGaussianBlur stdDeviation="${blur}"/></filter>`,
  );
  return ` filter="url(#${filterId})"`;
}

/**
 * Rounds the values so that single-precision floats hold them exactly. resvg 2.6 computes the pixel
 * size of a filter region twice, and aborts when a rounding error makes the results differ.
 */
function formatScaleTransform(x: number, y: number, scale: number): string {
  const exactScale = Math.round(scale * 64) / 64;
  const center = CANVAS_SIZE / 2;
  return `translate(${Math.round(x)} ${Math.round(y)}) scale(${exactScale}) translate(${-center} ${-center})`;
}

function formatClip(context: Context, path: Path, content: Drawing): string {
  const clipId = addDefinition(
    context,
    (id) => `<clipPath id="${id}"><path d="${path}"/></clipPath>`,
  );
  const markup = formatDrawing({ ...context, groundShadows: [] }, content);
  return `<g clip-path="url(#${clipId})">${markup}</g>`;
}

function formatSolid(context: Context, solid: Solid): string {
  const { path, marks } = solid;
  const [light, base] = solid.shades;
  context.silhouettes.push(`<path d="${path}" transform="${context.transform}"/>`);
  const markMarkup = marks ? formatClip({ ...context, silhouettes: [] }, path, marks) : '';
  const stops = `<stop stop-color="${light}"/><stop offset=".85" stop-color="${base}"/>`;
  const fillId = addDefinition(
    context,
    (id) => `<radialGradient id="${id}" cx=".34" cy=".24" r=".6">${stops}</radialGradient>`,
  );
  const filterId = addDefinition(context, (id) =>
    formatLightingFilter(id, solid, context.definitions.length),
  );
  return `<g filter="url(#${filterId})"><path d="${path}" fill="url(#${fillId})"/>${markMarkup}</g>`;
}

function formatDrawing(context: Context, drawing: Drawing): string {
  if (Array.isArray(drawing)) {
    return drawing.map((child) => formatDrawing(context, child)).join('');
  }
  switch (drawing.kind) {
    case 'solid':
      return formatSolid(context, drawing);
    case 'patch': {
      const { path, color, opacity, blur } = drawing;
      return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"${formatBlurAttribute(context, path, blur)}/>`;
    }
    case 'stroke': {
      const { path, color, width, opacity, blur } = drawing;
      return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"${formatBlurAttribute(context, path, blur, width)}/>`;
    }
    case 'groundShadow':
      context.groundShadows.push(
        `<g transform="${context.transform}">${formatDrawing(context, drawing.content)}</g>`,
      );
      return '';
    case 'clip':
      return formatClip(context, drawing.path, drawing.content);
    case 'scale': {
      const { x, y, scale, content } = drawing;
      const transform = formatScaleTransform(x, y, scale);
      const scaledContext = { ...context, transform: `${context.transform} ${transform}` };
      return `<g transform="${transform}">${formatDrawing(scaledContext, content)}</g>`;
    }
  }
}

/** Serializes `drawing`. Cast shadows are clipped to the solids, so none falls on the tile. */
export function formatSvg(drawing: Drawing): string {
  const context: Context = {
    definitions: [],
    silhouettes: [],
    groundShadows: [],
    transform: 'scale(1)',
  };
  const body = formatDrawing(context, drawing);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" color-interpolation-filters="sRGB" stroke-linecap="round" stroke-linejoin="round">`,
    `<defs>${context.definitions.join('')}</defs>`,
    `<clipPath id="silhouette">${context.silhouettes.join('')}</clipPath>`,
    ...context.groundShadows,
    `<g clip-path="url(#silhouette)">${body}</g></svg>`,
  ].join('');
}
