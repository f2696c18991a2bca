import { ChildSyncResponseSchema } from '@child-meal-menu/contracts/sync';
import { buildMenuContent } from '../../../dev/demo/seedKitchen';
import { syncClients } from '../../../dev/demo/setUpFamily';
import { waitForState } from '../../../dev/demo/waitForState';
import { restartDevice } from '../../../test/testDevice';
import { createTestFamily } from '../../../test/testFamily';
import { OPEN_MENU } from '../../child/childState';
import { DAY_MS, MINUTE_MS } from '../../time/durations';
import { sendMenu } from '../menus/sendMenu';
import { PARENT_OUTBOX } from '../sync/parentOutbox';
import { ENTITLEMENT, readAccess } from './access';

function getTier({ store, services }) {
  return readAccess(store, services.clock.now()).tier;
}

function waitForTier(parent, expectedTier) {
  return waitForState(parent.store, () => getTier(parent) === expectedTier);
}

async function failCheckAfter({ clock, phone, parent }, durationMs) {
  phone.services.billing.setConnection('unreachable');
  clock.advanceTime(durationMs);
  await expect(parent.checkBilling()).rejects.toThrow('unreachable');
}

test('a store event is mirrored to the server, where the tablet reads it', async () => {
  const { phone, parent, child } = await createTestFamily();

  await phone.services.billing.setStatus('active');
  await waitForTier(parent, 'active');
  await syncClients({ parent, child });

  const request = { method: 'GET', path: '/sync' };
  const response = await child.api.requestJson(request, ChildSyncResponseSchema);
  expect(response.entitlementStatus).toBe('active');
});

test('a check that finds no change queues nothing', async () => {
  const { phone, parent } = await createTestFamily({ stage: 'signedIn', subscription: 'active' });
  phone.services.network.setOffline(true);

  await parent.checkBilling();

  expect(parent.store.getRecords(PARENT_OUTBOX)).toEqual([]);
});

test('billing is checked when the trial ends', async () => {
  const { clock, parent } = await createTestFamily({ stage: 'signedIn', subscription: 'trial' });
  clock.advanceTime(14 * DAY_MS - MINUTE_MS);
  await parent.checkBilling();

  clock.advanceTime(MINUTE_MS);

  await expect(waitForTier(parent, 'expired')).resolves.toBe(true);
});

test('billing is checked on returning to the foreground', async () => {
  const { clock, phone, parent } = await createTestFamily({ stage: 'signedIn' });
  phone.services.lifecycle.setForeground(false);
  clock.advanceTime(MINUTE_MS);
  const returnedAt = clock.now();

  phone.services.lifecycle.setForeground(true);

  await expect(
    waitForState(parent.store, (reader) => reader.getValue(ENTITLEMENT).checkedAt >= returnedAt),
  ).resolves.toBe(true);
});

test('a subscription that the store no longer lists is expired', async () => {
  const { phone, parent } = await createTestFamily({ stage: 'signedIn', subscription: 'active' });

  await phone.services.billing.setStatus('none');

  await expect(waitForTier(parent, 'expired')).resolves.toBe(true);
});

test('a subscriber who launches after 4 days has access while the store answers', async () => {
  const { clock, phone } = await createTestFamily({ stage: 'signedIn', subscription: 'active' });
  await phone.runtime.stop();
  clock.advanceTime(4 * DAY_MS);
  phone.services.billing.setConnection('unresponsive');

  const parent = await restartDevice(phone);

  expect(getTier(parent)).toBe('active');
});

test('a failed check within 3 days keeps the subscription', async () => {
  const family = await createTestFamily({ stage: 'signedIn', subscription: 'active' });

  await failCheckAfter(family, 3 * DAY_MS - MINUTE_MS);

  expect(getTier(family.parent)).toBe('active');
});

test('a failed check after 3 days falls back to the free tier', async () => {
  const family = await createTestFamily({ stage: 'signedIn', subscription: 'active' });

  await failCheckAfter(family, 3 * DAY_MS + MINUTE_MS);

  expect(getTier(family.parent)).toBe('free');
});

test('the subscription returns when the store is reachable again', async () => {
  const family = await createTestFamily({ stage: 'signedIn', subscription: 'active' });
  await failCheckAfter(family, 4 * DAY_MS);

  family.phone.services.billing.setConnection('reachable');

  await expect(waitForTier(family.parent, 'active')).resolves.toBe(true);
});

test('a menu is sent while the store does not answer', async () => {
  const { phone, child } = await createTestFamily({ foods: ['toast'] });
  phone.services.billing.setConnection('unresponsive');
  const parent = await restartDevice(phone);
  const menu = { title: 'Dinner', sections: [{ name: 'Main', foodIds: ['toast'] }] };

  await sendMenu(parent, buildMenuContent(menu), 'today');

  const openMenu = await waitForState(child.store, (reader) => reader.getValue(OPEN_MENU));
  expect(openMenu.menu.title).toBe('Dinner');
});

test('a tablet makes no billing request', async () => {
  const { clock, tablet } = await createTestFamily({ subscription: 'active' });

  const child = await restartDevice(tablet);
  clock.advanceTime(DAY_MS);
  await child.syncNow();

  expect(tablet.services.billing.getRequestCount()).toBe(0);
});
