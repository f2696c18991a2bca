import { randomUUID } from 'node:crypto';
import { signInParent } from '../../../dev/demo/headlessSession';
import { buildMenuContent } from '../../../dev/demo/seedKitchen';
import { syncClients } from '../../../dev/demo/setUpFamily';
import { waitForState } from '../../../dev/demo/waitForState';
import { DINNER, getOpenMenuTitle, getStatusByTitle, sendTitledMenu } from '../../../test/meals';
import { buildJpeg } from '../../../test/server/buildImage';
import { waitUntil } from '../../../test/server/waitUntil';
import { restartDevice } from '../../../test/testDevice';
import { createTestFamily } from '../../../test/testFamily';
import { OPEN_MENU } from '../../child/childState';
import { VALUES_TABLE } from '../../storage/definitions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations';
import { cancelMenu } from '../menus/cancelMenu';
import { confirmStaleSend, sendMenu } from '../menus/sendMenu';
import { getCurrentMenu, getSentMenus } from '../menus/sentMenus';
import { signOut } from '../settings/account';
import { REJECTED_OPERATION } from './parentOutbox';

const SEND_REQUEST = { method: 'PUT', pathPattern: /^\/menus\// };

async function createFamilyWithQueuedSend(setup = {}) {
  const family = await createTestFamily({ savedMenus: [DINNER], ...setup });
  family.phone.services.network.setOffline(true);
  await sendTitledMenu(family.parent, 'Queued');
  return family;
}

async function reconnectPhone(family) {
  family.phone.services.network.setOffline(false);
  await syncClients(family);
}

test('four taps on Send with a lost response make one active menu', async () => {
  const family = await createTestFamily({ savedMenus: [DINNER] });
  family.phone.services.network.addFault({
    ...SEND_REQUEST,
    effect: 'dropResponse',
    requestCount: 1,
  });
  const content = buildMenuContent(DINNER);

  await Promise.all([1, 2, 3, 4].map(() => sendMenu(family.parent, content, 'today')));
  await syncClients(family);

  expect(getSentMenus(family.parent.store)).toMatchObject([{ status: 'opened' }]);
});

test('only the newest queued Send is delivered', async () => {
  const family = await createFamilyWithQueuedSend();
  await sendTitledMenu(family.parent, 'Newest');

  await reconnectPhone(family);

  expect(getStatusByTitle(family.parent)).toEqual({ Newest: 'opened' });
});

test('a queued Send survives a restart', async () => {
  const family = await createFamilyWithQueuedSend();

  const parent = await restartDevice(family.phone);
  await reconnectPhone({ ...family, parent });

  expect(getOpenMenuTitle(family.child)).toBe('Queued');
});

test('a Send queued for over 2 hours is held', async () => {
  const { clock, phone, parent } = await createFamilyWithQueuedSend();
  clock.advanceTime(2 * HOUR_MS + MINUTE_MS);
  phone.services.network.requests.length = 0;

  phone.services.network.setOffline(false);
  await parent.syncNow();

  expect(phone.services.network.requests.filter(({ path }) => path.startsWith('/menus'))).toEqual(
    [],
  );
});

test('a stale Send is delivered once it is confirmed', async () => {
  const family = await createFamilyWithQueuedSend();
  family.clock.advanceTime(3 * HOUR_MS);

  await confirmStaleSend(family.parent);
  await reconnectPhone(family);

  expect(getOpenMenuTitle(family.child)).toBe('Queued');
});

test('a stale Send confirmed on a later day is dated that day', async () => {
  const family = await createFamilyWithQueuedSend();
  family.clock.advanceTime(DAY_MS);

  await confirmStaleSend(family.parent);
  await reconnectPhone(family);

  expect(family.child.store.getValue(OPEN_MENU).menu.mealDate).toBe('2027-01-13');
});

test('taking back a queued Send also takes back the menu that it replaced', async () => {
  const family = await createFamilyWithQueuedSend({ sentMenu: DINNER });
  const { parent, clock } = family;

  await cancelMenu(parent, getCurrentMenu(parent.store, clock.now()).menu.id);
  await reconnectPhone(family);

  expect(getOpenMenuTitle(family.child)).toBeNull();
});

test.each(['captivePortal', 'serverError', 'dropRequest'])(
  'a Send is retried after %s',
  async (effect) => {
    const family = await createTestFamily({ savedMenus: [DINNER] });
    family.phone.services.network.addFault({ ...SEND_REQUEST, effect, requestCount: 1 });

    await sendTitledMenu(family.parent, 'Retried');
    await syncClients(family);

    expect(getOpenMenuTitle(family.child)).toBe('Retried');
  },
);

test('a request that is never answered times out and is retried', async () => {
  const family = await createTestFamily({ savedMenus: [DINNER] });
  const { network } = family.phone.services;
  network.addFault({ ...SEND_REQUEST, effect: 'holdRequest', requestCount: 1 });
  await sendTitledMenu(family.parent, 'Held');
  await waitUntil(() => network.requests.some(({ path }) => path.startsWith('/menus')));

  family.clock.advanceTime(10_000);
  await syncClients(family);

  expect(getOpenMenuTitle(family.child)).toBe('Held');
});

test('a Send is delivered after an expired token and a lost refresh response', async () => {
  const family = await createFamilyWithQueuedSend();
  family.clock.advanceTime(16 * MINUTE_MS);
  family.phone.services.network.addFault({
    effect: 'dropResponse',
    pathPattern: /refresh/,
    requestCount: 1,
  });

  await reconnectPhone(family);

  expect(getOpenMenuTitle(family.child)).toBe('Queued');
});

test('a permanent error ends the Send and is kept for the parent to see', async () => {
  const image = { type: 'photo', photoId: '5d2f7a52-6a0b-4a0e-9d4e-0c8f3f1f7b11' };
  const { parent } = await createTestFamily({
    foods: [{ id: 'toast', image }],
    savedMenus: [DINNER],
  });
  await parent.images.writeImage(image, new Uint8Array([1, 2, 3]));

  await sendTitledMenu(parent, 'Invalid photo');

  const rejection = await waitForState(parent.store, (reader) =>
    reader.getValue(REJECTED_OPERATION),
  );
  expect(rejection.errorCode).toBe('image_invalid');
});

test('a menu that is taken back while its photo uploads is not sent', async () => {
  const image = { type: 'photo', photoId: randomUUID() };
  const family = await createTestFamily({ foods: [{ id: 'toast', image }], savedMenus: [DINNER] });
  const { network } = family.phone.services;
  await family.parent.images.writeImage(image, await buildJpeg());
  const releaseUpload = network.addFault({ effect: 'holdRequest', pathPattern: /^\/images/ });
  await sendTitledMenu(family.parent, 'Dinner');
  await waitUntil(() => network.requests.some(({ path }) => path.startsWith('/images')));
  const { menu } = getCurrentMenu(family.parent.store, family.clock.now());

  await cancelMenu(family.parent, menu.id);
  releaseUpload();
  await syncClients(family);

  expect(network.requests).not.toContainEqual({ method: 'PUT', path: `/menus/${menu.id}` });
});

test('a phone whose storage was restored to an earlier state can still send', async () => {
  const family = await createTestFamily({ sentMenu: DINNER });
  const earlierValues = family.parent.store.getRecords(VALUES_TABLE);
  await sendTitledMenu(family.parent, 'Before the restore');
  await syncClients(family);
  family.clock.advanceTime(HOUR_MS);
  await family.parent.store.write((transaction) =>
    earlierValues.forEach((record) => transaction.setRecord(VALUES_TABLE, record)),
  );

  await sendTitledMenu(family.parent, 'After the restore');
  await syncClients(family);

  expect(getOpenMenuTitle(family.child)).toBe('After the restore');
});

test('a menu taken back before an offline sign-out leaves the tablet after signing in', async () => {
  const { server, phone, parent, child, clock } = await createTestFamily({ sentMenu: DINNER });
  phone.services.network.setOffline(true);
  await cancelMenu(parent, getCurrentMenu(parent.store, clock.now()).menu.id);
  await signOut(parent);
  await phone.runtime.load();

  phone.services.network.setOffline(false);
  const readCode = async (email) => server.mailer.getLastMessage(email).code;
  await syncClients({ parent: await signInParent(phone.runtime, parent, readCode), child });

  expect(getOpenMenuTitle(child)).toBeNull();
});
