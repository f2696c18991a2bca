import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { drawSolid } from '../kit/drawing';
import { createEllipse } from '../kit/paths';
import { isImageCurrent, writeImage } from './image';
import { formatSvg } from './svg';

const RED_SVG = formatSvg(drawSolid(createEllipse(256, 256, 40), 'red'));
const GREEN_SVG = formatSvg(drawSolid(createEllipse(256, 256, 40), 'green'));

let outputDirectory: string;
let imagePath: string;

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'artwork-'));
  imagePath = path.join(outputDirectory, 'food.webp');
});

afterEach(() => rm(outputDirectory, { recursive: true }));

test('an image is a 512 px WebP with transparency', async () => {
  await writeImage(imagePath, RED_SVG);

  expect(await sharp(imagePath).metadata()).toMatchObject({
    format: 'webp',
    width: 512,
    height: 512,
    hasAlpha: true,
  });
});

test('a missing image is not current', async () => {
  expect(await isImageCurrent(imagePath, RED_SVG)).toBe(false);
});

test('an image is current for the SVG that it was rendered from', async () => {
  await writeImage(imagePath, RED_SVG);

  expect(await isImageCurrent(imagePath, RED_SVG)).toBe(true);
});

test('an image is not current after its SVG changes', async () => {
  await writeImage(imagePath, RED_SVG);

  expect(await isImageCurrent(imagePath, GREEN_SVG)).toBe(false);
});
