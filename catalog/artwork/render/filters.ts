import type { Solid, Texture } from '../kit/drawing';
import { parsePoints, roundToTenth, type Path } from '../kit/geometry';

const TEXTURES: Record<Texture, { frequency: number; gain: number }> = {
  crumb: { frequency: 0.1, gain: 2.3 },
  baked: { frequency: 0.14, gain: 0.9 },
  soft: { frequency: 0.045, gain: 1.5 },
};

/** Render time is proportional to the area of the filter region, so the margins are minimal. */
export function formatFilterRegion(
  path: Path,
  topLeftMargin: number,
  bottomRightMargin = topLeftMargin,
): string {
  const points = parsePoints(path);
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const left = Math.floor(Math.min(...xValues) - topLeftMargin);
  const top = Math.floor(Math.min(...yValues) - topLeftMargin);
  const width = Math.ceil(Math.max(...xValues) + bottomRightMargin - left);
  const height = Math.ceil(Math.max(...yValues) + bottomRightMargin - top);
  return `filterUnits="userSpaceOnUse" x="${left}" y="${top}" width="${width}" height="${height}"`;
}

function formatAlphaBlur(blur: number): string {
  return `<feGaussianBlur in="SourceAlpha" stdDeviation="${roundToTenth(blur)}"/>`;
}

function formatOffset(x: number, y: number, result: string): string {
  return `<feOffset dx="${roundToTenth(x)}" dy="${roundToTenth(y)}" result="${result}"/>`;
}

/** Paints `color` over `input`, inside or outside the result "mask", into the result "lit". */
function formatTint(color: string, opacity: number, operator: 'in' | 'out', input = 'lit'): string {
  return (
    `<feFlood flood-color="${color}" flood-opacity="${opacity}"/>` +
    `<feComposite in2="mask" operator="${operator}"/>` +
    `<feComposite in2="${input}" operator="atop" result="lit"/>`
  );
}

function formatDifference(minuend: string, subtrahend: string, gain: number): string {
  return `<feComposite in="${minuend}" in2="${subtrahend}" operator="arithmetic" k2="${gain}" k3="${-gain}" result="mask"/>`;
}

function formatTexture(texture: Texture, light: string, shade: string, seed: number): string {
  const { frequency, gain } = TEXTURES[texture];
  return [
    `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="2" seed="${seed}" result="noise"/>`,
    formatOffset(1, 2, 'shifted'),
    formatDifference('shifted', 'noise', gain),
    formatTint(shade, 0.7, 'in'),
    formatDifference('noise', 'shifted', gain),
    formatTint(light, 0.95, 'in'),
  ].join('');
}

function formatGloss(depth: number, opacity: number): string {
  return [
    formatAlphaBlur(depth * 0.6),
    '<feComponentTransfer result="inset"><feFuncA type="linear" slope="12" intercept="-9.6"/></feComponentTransfer>',
    formatOffset(depth * 0.2, depth * 0.32, 'shifted'),
    formatDifference('inset', 'shifted', 1),
    `<feGaussianBlur stdDeviation="${roundToTenth(depth * 0.1)}" result="mask"/>`,
    formatTint('#fff', opacity, 'in'),
  ].join('');
}

function formatCastShadow(size: number, color: string, opacity: number): string {
  return [
    formatAlphaBlur(size * 0.34),
    formatOffset(size * 0.15, size * 0.42, 'mask'),
    `<feFlood flood-color="${color}" flood-opacity="${opacity}"/>`,
    '<feComposite in2="mask" operator="in" result="shadow"/><feComposite in="lit" in2="shadow"/>',
  ].join('');
}

/** Returns the filter that lights `solid`: rim light, shade, texture, gloss, outline and shadow. */
export function formatLightingFilter(id: string, solid: Solid, noiseSeed: number): string {
  const { depth = 14, gloss = 0, texture, shadow = 0.45, shadowColor, edge = 0.62 } = solid;
  const [light, , shade] = solid.shades;
  const shadowSize = shadow > 0 ? Math.min(depth, 14) : 0;
  const region = formatFilterRegion(
    solid.path,
    Math.max(depth * 0.5, shadowSize * 0.8) + 3,
    Math.max(depth * 0.9, shadowSize * 1.3) + 3,
  );
  const primitives = [
    formatAlphaBlur(depth * 0.25),
    formatOffset(depth * 0.2, depth * 0.35, 'mask'),
    formatTint(light, 0.7, 'out', 'SourceGraphic'),
    formatAlphaBlur(depth * 0.55),
    formatOffset(depth * -0.45, depth * -0.75, 'mask'),
    formatTint(shade, 0.72, 'out'),
    texture ? formatTexture(texture, light, shade, noiseSeed) : '',
    gloss > 0 ? formatGloss(depth, gloss) : '',
    formatAlphaBlur(depth < 5 ? 1 : 1.9),
    '<feComponentTransfer result="mask"><feFuncA type="linear" slope="3.2" intercept="-2.15"/></feComponentTransfer>',
    formatTint(shade, edge, 'out'),
    shadow > 0 ? formatCastShadow(shadowSize, shadowColor ?? shade, shadow) : '',
  ];
  return `<filter id="${id}" ${region}>${primitives.join('')}</filter>`;
}
