import { randomUUID } from 'node:crypto';
import { buildChoice, buildMenu } from '../../test/builders';
import { buildJpeg } from '../../test/server/buildImage';
import { createFamily, pairTablet } from '../../test/server/families';
import { drainPushes, runCleanup } from '../../test/server/jobs';
import { startInstance, startTestServer, type TestServer } from '../../test/server/startTestServer';
import { subscribeDevice } from '../../test/server/TestSocket';

let phoneInstance: TestServer;
let tabletInstance: TestServer;
beforeAll(async () => {
  phoneInstance = await startTestServer();
  tabletInstance = await startInstance(phoneInstance);
});
afterAll(async () => {
  await tabletInstance.stop();
  await phoneInstance.stop();
});

async function createFamilyOnBothInstances() {
  const { parent } = await createFamily(phoneInstance);
  return { parent, child: await pairTablet(tabletInstance, await parent.createPairCode()) };
}

test('a Send is announced to a tablet on another instance', async () => {
  const { parent, child } = await createFamilyOnBothInstances();
  const socket = await subscribeDevice(child);

  const menu = await parent.sendMenu(buildMenu());

  await socket.readMessage();
  expect(await child.getActiveMenu()).toEqual(menu);
});

test('a Choice is announced to a phone on another instance', async () => {
  const { parent, child } = await createFamilyOnBothInstances();
  const menu = await parent.sendMenu(buildMenu());
  const socket = await subscribeDevice(parent);

  const choice = await child.submitChoice(menu.id, buildChoice(menu));

  await socket.readMessage();
  expect((await parent.getSentMenu(menu.id))?.choice).toEqual(choice);
});

test('unpairing closes a socket on another instance', async () => {
  const { parent, child } = await createFamilyOnBothInstances();
  const socket = await subscribeDevice(child);

  await parent.revokeDevice(child.id);

  expect((await socket.waitForClose()).reason).toBe('device_revoked');
});

test('a photo uploaded to one instance is served by another', async () => {
  const { parent, child } = await createFamilyOnBothInstances();

  const photoId = await parent.uploadPhoto(await buildJpeg());

  expect((await child.request('GET', `/images/${photoId}`)).status).toBe(200);
});

test('instances that drain the outbox at once deliver each push once', async () => {
  const { parent } = await createFamilyOnBothInstances();
  const token = await parent.registerPushToken();
  const push = {
    device_id: parent.id,
    type: 'choicesReady',
    menu_id: randomUUID(),
    next_attempt_at: 0,
  };
  await phoneInstance.database.insertInto('pushes').values(Array(120).fill(push)).execute();

  await Promise.all([drainPushes(phoneInstance), drainPushes(tabletInstance)]);

  expect(phoneInstance.notifier.getMessages(token)).toHaveLength(120);
});

test('instances can run the cleanup at once', async () => {
  const { parent } = await createFamilyOnBothInstances();
  const photoId = await parent.uploadPhoto(await buildJpeg());
  phoneInstance.clock.advance(24 * 60 * 60_000);

  await Promise.all([runCleanup(phoneInstance), runCleanup(tabletInstance)]);

  expect((await parent.request('GET', `/images/${photoId}`)).status).toBe(404);
});
