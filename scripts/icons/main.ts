/** Writes the app icons, the notification icon and the splash logos into android/ and ios/. */
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { drawFilledWells, drawRim, drawWells, type PlateColors } from './drawPlate';

const LIGHT_COLORS: PlateColors = { rimTop: '#5FA189', rimBottom: '#35695A', well: '#FFFCF5' };
const DARK_COLORS: PlateColors = { rimTop: '#4C7766', rimBottom: '#33544A', well: '#202B26' };

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/ChildMealMenu/Images.xcassets';
const SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const RENDER_SIZE_PX = 2048;

/** Returns a PNG of the square of viewBoxSize units around the origin. */
function renderSvg(content: string, viewBoxSize: number): Promise<Buffer> {
  const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${RENDER_SIZE_PX}" height="${RENDER_SIZE_PX}" viewBox="${viewBox}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

async function writeImage(path: string, image: Sharp): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(path);
}

async function writeAndroidResource(resource: string, sizeDp: number, png: Buffer): Promise<void> {
  const [type, name] = resource.split('/');
  for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
    const path = `${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`;
    await writeImage(path, sharp(png).resize(sizeDp * scale));
  }
}

async function drawRoundPlate(colors: PlateColors): Promise<string> {
  return drawRim(colors, 100, 50) + (await drawFilledWells('round', colors));
}

async function writeAndroidImages(): Promise<void> {
  const lightPlate = await drawRoundPlate(LIGHT_COLORS);
  // A launcher shows the middle 72 dp of 108, and the splash screen a circle of 192 dp in 288.
  const resources: [resource: string, sizeDp: number, plateSizeDp: number, content: string][] = [
    ['mipmap/ic_launcher', 48, 44, lightPlate],
    ['mipmap/ic_launcher_background', 108, 72, drawRim(LIGHT_COLORS, 150, 0)],
    ['mipmap/ic_launcher_foreground', 108, 72, await drawFilledWells('round', LIGHT_COLORS)],
    ['mipmap/ic_launcher_monochrome', 108, 54, drawWells('round', '#FFFFFF')],
    ['drawable/ic_notification', 24, 26, drawWells('round', '#FFFFFF')],
    ['drawable/splash_logo', 288, 160, lightPlate],
    ['drawable-night/splash_logo', 288, 160, await drawRoundPlate(DARK_COLORS)],
  ];
  for (const [resource, sizeDp, plateSizeDp, content] of resources) {
    const png = await renderSvg(content, (100 * sizeDp) / plateSizeDp);
    await writeAndroidResource(resource, sizeDp, png);
  }
}

async function writeIosImages(appearance: string, colors: PlateColors): Promise<void> {
  const wells = await drawFilledWells('square', colors);
  const icon = await renderSvg(drawRim(colors, 100, 0) + wells, 100);
  // Xcode derives the smaller sizes. The App Store rejects an icon with an alpha channel.
  const iconPath = `${IOS_DIRECTORY}/AppIcon.appiconset/${appearance}.png`;
  await writeImage(iconPath, sharp(icon).resize(1024).removeAlpha());

  const logo = await renderSvg(drawRim(colors, 100, 23.5) + wells, 100);
  for (const scale of [2, 3]) {
    const logoPath = `${IOS_DIRECTORY}/SplashLogo.imageset/${appearance}@${scale}x.png`;
    await writeImage(logoPath, sharp(logo).resize(144 * scale));
  }
}

void Promise.all([
  writeAndroidImages(),
  writeIosImages('light', LIGHT_COLORS),
  writeIosImages('dark', DARK_COLORS),
]);
