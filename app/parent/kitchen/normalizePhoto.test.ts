import sharp from 'sharp';
import { buildRotatedPhoto, describePhoto, UPRIGHT_PHOTO } from '../../../test/rotatedPhoto';
import { buildImage } from '../../../test/server/buildImage';
import { normalizePhoto } from './normalizePhoto';

test('a rotated photo comes out upright, at 1024 px and without EXIF', async () => {
  const { bytes } = normalizePhoto(await buildRotatedPhoto());

  expect(await describePhoto(bytes)).toEqual(UPRIGHT_PHOTO);
});

test.each(['png', 'webp'])('a small %s becomes a JPEG of the same size', async (format) => {
  const { bytes } = normalizePhoto(await buildImage(40, 20).toFormat(format).toBuffer());

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 20 });
});

test('transparent pixels become white', async () => {
  const { bytes } = normalizePhoto(await buildImage(1, 1).ensureAlpha(0).png().toBuffer());

  expect([...(await sharp(bytes).raw().toBuffer())]).toEqual([255, 255, 255]);
});

test('an image of more than 25 megapixels is refused', async () => {
  const image = await buildImage(5001, 5000).png().toBuffer();

  expect(normalizePhoto(image)).toEqual({ status: 'tooLarge' });
});

test.each(['', '<svg xmlns="http://www.w3.org/2000/svg"/>'])('"%s" is not a photo', (content) => {
  expect(normalizePhoto(Buffer.from(content))).toEqual({ status: 'invalid' });
});
