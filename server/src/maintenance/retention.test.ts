import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildChoice, buildCredentials, buildMenu } from '../../../test/builders';
import { buildJpeg } from '../../../test/server/buildImage';
import { createFamily, createPairedFamily, requestSignInCode } from '../../../test/server/families';
import { runCleanup } from '../../../test/server/jobs';
import { readServerState } from '../../../test/server/readServerState';
import { createPopulatedFamily } from '../../../test/server/routeExamples';
import {
  startInstance,
  startTestServer,
  type TestServer,
} from '../../../test/server/startTestServer';

const DAY_MS = 24 * 60 * 60_000;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clock: { now: () => Date.UTC(2027, 0, 11) } });
});
afterAll(() => server.stop());

async function runCleanupAfter(durationMs: number) {
  server.clock.advance(durationMs);
  await runCleanup(server);
}

async function readStoredText() {
  return JSON.stringify(await readServerState(server));
}

test.each([
  [30 * DAY_MS - 1, 'sent'],
  [30 * DAY_MS, undefined],
])('%i ms after sending, an unanswered menu has status %s', async (ageMs, expectedStatus) => {
  const { parent, menu } = await createPopulatedFamily(server);

  await runCleanupAfter(ageMs);

  expect(await parent.getMenuStatus(menu.id)).toBe(expectedStatus);
});

test.each([
  [30 * DAY_MS - 1, 'done'],
  [30 * DAY_MS, undefined],
])('%i ms after its Choice, a menu has status %s', async (ageMs, expectedStatus) => {
  const { parent, child, menu } = await createPopulatedFamily(server);
  server.clock.advance(5 * DAY_MS);
  await child.submitChoice(menu.id, buildChoice(menu));

  await runCleanupAfter(ageMs);

  expect(await parent.getMenuStatus(menu.id)).toBe(expectedStatus);
});

test('a wrong clock on the phone does not shorten retention', async () => {
  const { parent } = await createFamily(server);
  const menu = await parent.sendMenu(buildMenu({ sentAt: 0 }));

  await runCleanup(server);

  expect(await parent.getMenuStatus(menu.id)).toBe('sent');
});

test.each([
  [DAY_MS - 1, 200],
  [DAY_MS, 404],
])('%i ms after its upload, an unused photo gets status %i', async (ageMs, expectedStatus) => {
  const { parent } = await createFamily(server);
  const photoId = await parent.uploadPhoto(await buildJpeg());

  await runCleanupAfter(ageMs);

  expect((await parent.request('GET', `/images/${photoId}`)).status).toBe(expectedStatus);
});

test('a photo is kept while a stored menu refers to it', async () => {
  const { child, photoId } = await createPopulatedFamily(server);

  await runCleanupAfter(29 * DAY_MS);

  expect((await child.request('GET', `/images/${photoId}`)).status).toBe(200);
});

test('a photo is deleted with its last menu', async () => {
  const { photoId } = await createPopulatedFamily(server);

  await runCleanupAfter(30 * DAY_MS);

  expect(await readStoredText()).not.toContain(photoId);
});

test('the photos of an account that the operator deleted in SQL are removed', async () => {
  const { email, familyId } = await createPopulatedFamily(server);
  await server.database.deleteFrom('parents').where('email', '=', email).execute();

  await runCleanup(server);

  expect(await readStoredText()).not.toContain(familyId);
});

test('an unrelated file in the image directory is kept', async () => {
  const filePath = path.join(server.config.imageDirectory, 'notes.txt');
  writeFileSync(filePath, '');

  await runCleanup(server);

  expect(existsSync(filePath)).toBe(true);
});

test('a revoked device is deleted after 30 days', async () => {
  const { parent, child } = await createPairedFamily(server);
  await parent.revokeDevice(child.id);

  await runCleanupAfter(30 * DAY_MS);

  expect(await readStoredText()).not.toContain(child.id);
});

test('a tablet that is unused for a year stays paired', async () => {
  const { parent, child } = await createPairedFamily(server);

  await runCleanupAfter(365 * DAY_MS);

  expect(await parent.getDeviceIds('child')).toEqual([child.id]);
});

test('expired codes and rate limit counters are deleted', async () => {
  await createPairedFamily(server);
  await requestSignInCode(server, buildCredentials());

  await runCleanupAfter(2 * DAY_MS);

  expect(await readServerState(server)).toMatchObject({
    sign_in_codes: [],
    pair_codes: [],
    rate_limits: [],
  });
});

test('nothing is deleted before it expires', async () => {
  await runCleanup(server);
  await createPopulatedFamily(server);
  await requestSignInCode(server, buildCredentials());
  const stateBefore = await readServerState(server);

  await runCleanup(server);

  expect(await readServerState(server)).toEqual(stateBefore);
});

test('the cleanup runs by itself when an instance starts', async () => {
  const { menu } = await createPopulatedFamily(server);
  server.clock.advance(30 * DAY_MS);

  await (await startInstance(server)).stop();

  expect(await readStoredText()).not.toContain(menu.id);
});
