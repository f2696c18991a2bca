import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { randomUUID } from 'node:crypto';
import { buildMenu, buildPhotoMenu } from '../../../test/builders';
import { buildImage, buildJpeg } from '../../../test/server/buildImage';
import { createFamily, createPairedFamily } from '../../../test/server/families';
import { sendRequest } from '../../../test/server/sendRequest';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function uploadAndDownload(content: Buffer) {
  const { parent, child } = await createPairedFamily(server);
  const photoId = await parent.uploadPhoto(content);
  return sharp((await child.request('GET', `/images/${photoId}`)).body);
}

async function insertPhotoRows(familyId: string, count: number) {
  const rows = Array.from({ length: count }, () => ({
    family_id: familyId,
    id: randomUUID(),
    uploaded_at: server.clock.now(),
  }));
  await server.database.insertInto('photos').values(rows).execute();
}

test.each(['jpeg', 'png', 'webp'])(
  'an uploaded %s reaches the tablet as a JPEG',
  async (format) => {
    const photo = await uploadAndDownload(await buildImage(40, 20).toFormat(format).toBuffer());

    expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 20 });
  },
);

test('a photo with EXIF orientation 6 is stored upright', async () => {
  const content = await buildImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height, orientation } = await (await uploadAndDownload(content)).metadata();

  expect({ width, height, orientation }).toEqual({ width: 20, height: 40, orientation: undefined });
});

test('a photo with GPS tags is stored without metadata', async () => {
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' };
  const content = await buildImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

  const photo = await uploadAndDownload(content);

  expect((await sharp(content).metadata()).exif).toBeDefined();
  expect((await photo.metadata()).exif).toBeUndefined();
});

test('a photo of 25 megapixels is reduced to 1024 px', async () => {
  const photo = await uploadAndDownload(await buildJpeg(5000, 5000));

  expect(await photo.metadata()).toMatchObject({ width: 1024, height: 1024 });
});

test('transparent pixels become white', async () => {
  const photo = await uploadAndDownload(await buildImage(1, 1).ensureAlpha(0).png().toBuffer());

  expect([...(await photo.raw().toBuffer())]).toEqual([255, 255, 255]);
});

test.each([
  ['more than 25 megapixels', () => buildJpeg(5001, 5000)],
  ['more than 5 MB', () => Buffer.alloc(5 * 1024 * 1024 + 1)],
])('a photo of %s is too large', async (_description, buildContent) => {
  await expect(uploadAndDownload(await buildContent())).rejects.toThrow('image_too_large');
});

test.each([
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => buildImage().gif().toBuffer()],
  ['a truncated JPEG', async () => (await buildJpeg(800, 800)).subarray(0, 1000)],
  ['an empty body', () => Buffer.alloc(0)],
  ['a JSON string that names a file', () => 'catalog/images/toast.webp'],
])('%s is not a valid photo', async (_description, buildContent) => {
  await expect(uploadAndDownload(await buildContent())).rejects.toThrow('image_invalid');
});

test('random bytes after an image signature are not a valid photo', async () => {
  const { parent } = await createFamily(server);
  const signature = fc.constantFrom('', 'ffd8ff', '89504e470d0a1a0a', '524946460001000057454250');

  const property = fc.asyncProperty(signature, fc.uint8Array(), async (hex, bytes) => {
    const content = Buffer.concat([Buffer.from(hex, 'hex'), bytes]);
    await expect(parent.uploadPhoto(content)).rejects.toThrow('image_invalid');
  });

  await fc.assert(property, { seed: 7, numRuns: 40 });
});

test('a repeated upload keeps the first photo', async () => {
  const { parent } = await createFamily(server);
  const photoId = await parent.uploadPhoto(await buildJpeg(40, 20));

  await parent.uploadPhoto(await buildJpeg(8, 8), photoId);

  const { body } = await parent.request('GET', `/images/${photoId}`);
  expect((await sharp(body).metadata()).width).toBe(40);
});

test('a menu whose photo is missing is refused and leaves the active menu', async () => {
  const { parent, child } = await createPairedFamily(server);
  const activeMenu = await parent.sendMenu(buildMenu());

  await expect(parent.sendMenu(buildPhotoMenu(randomUUID()))).rejects.toThrow('image_missing');

  expect(await child.getActiveMenu()).toEqual(activeMenu);
});

test('a refused menu can be sent with the same sequence number after the upload', async () => {
  const { parent, child } = await createPairedFamily(server);
  const photoId = randomUUID();
  const menu = buildPhotoMenu(photoId);
  await parent.request('PUT', `/menus/${menu.id}`, { sequenceNumber: 1, menu });
  await parent.uploadPhoto(await buildJpeg(), photoId);

  await parent.sendMenu(menu, 1);

  expect(await child.getActiveMenu()).toEqual(menu);
});

test('photo 501 of a family is refused', async () => {
  const { parent, familyId } = await createFamily(server);
  await insertPhotoRows(familyId, 500);

  await expect(parent.uploadPhoto(await buildJpeg())).rejects.toThrow('image_limit_reached');
});

test('the upload of photo 500 can be repeated', async () => {
  const { parent, familyId } = await createFamily(server);
  await insertPhotoRows(familyId, 499);
  const photoId = await parent.uploadPhoto(await buildJpeg());

  expect((await parent.request('PUT', `/images/${photoId}`, await buildJpeg())).status).toBe(200);
});

test('a library picture is served without a token', async () => {
  const response = await sendRequest(server, 'GET', '/library/apple-slices.webp');

  expect(readFileSync('catalog/images/apple-slices.webp').equals(response.body)).toBe(true);
});

test('an unknown library picture is not found', async () => {
  expect((await sendRequest(server, 'GET', '/library/no-such-food.webp')).status).toBe(404);
});

test('a library id cannot hold a path', async () => {
  const response = await sendRequest(server, 'GET', '/library/..%2Fimages%2Ftoast.webp');

  expect(response.error).toMatchObject({ code: 'invalid_request', field: 'id' });
});
