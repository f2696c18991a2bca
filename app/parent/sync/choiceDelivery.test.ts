import { chooseFoods, syncClients } from '../../../dev/demo/setUpFamily';
import { waitForState } from '../../../dev/demo/waitForState';
import {
  DINNER,
  getOpenMenuTitle,
  getStatusByTitle,
  readChosenFoodIds,
  readPlates,
  sendTitledMenu,
} from '../../../test/meals';
import { drainPushes } from '../../../test/server/jobs';
import { restartDevice } from '../../../test/testDevice';
import { createTestFamily } from '../../../test/testFamily';
import { OPEN_MENU } from '../../child/childState';

const LOST_CHOICE_RESPONSE = { effect: 'dropResponse', pathPattern: /choice/, requestCount: 1 };

async function createFamilyWithOfflineChoice() {
  const family = await createTestFamily({ sentMenu: DINNER });
  family.tablet.services.network.setOffline(true);
  await chooseFoods(family.child, ['peas']);
  return family;
}

async function reconnectTablet(family) {
  family.tablet.services.network.setOffline(false);
  await syncClients(family);
}

async function deliverMenuToServer(parent, title) {
  await sendTitledMenu(parent, title);
  await syncClients({ parent, child: null });
}

/** Starts a sync, and resolves once the server has answered it. The result delivers that answer. */
function holdSyncResponse({ services }) {
  const { fetch } = services.transport;
  return new Promise((resolve) => {
    jest.spyOn(services.transport, 'fetch').mockImplementationOnce(async (url, request) => {
      const response = await fetch(url, request);
      await new Promise((release) => resolve(release));
      return response;
    });
    void services.push.receiveMessage();
  });
}

test('four taps on Done with a lost response make one Plate', async () => {
  const family = await createTestFamily({ sentMenu: DINNER });
  family.tablet.services.network.addFault(LOST_CHOICE_RESPONSE);

  await Promise.all([1, 2, 3, 4].map(() => chooseFoods(family.child, ['peas'])));
  await syncClients(family);

  expect(await readChosenFoodIds(family.parent)).toEqual([['peas']]);
});

test('four taps on Done with a lost response send one alert', async () => {
  const family = await createTestFamily({ sentMenu: DINNER });
  family.tablet.services.network.addFault(LOST_CHOICE_RESPONSE);

  await Promise.all([1, 2, 3, 4].map(() => chooseFoods(family.child, ['peas'])));
  await syncClients(family);
  await drainPushes(family.server);

  const token = await family.phone.services.push.getToken();
  expect(family.server.notifier.getMessages(token)).toHaveLength(1);
});

test('an offline Choice survives a restart of the tablet', async () => {
  const family = await createFamilyWithOfflineChoice();

  const child = await restartDevice(family.tablet);
  await reconnectTablet({ ...family, child });

  expect(await readChosenFoodIds(family.parent)).toEqual([['peas']]);
});

test('a sync that overtakes the Choice does not reopen the answered menu', async () => {
  const { tablet, child } = await createFamilyWithOfflineChoice();
  tablet.services.network.addFault({ effect: 'holdRequest', pathPattern: /choice/ });

  tablet.services.network.setOffline(false);
  await child.syncNow();

  expect(getOpenMenuTitle(child)).toBeNull();
});

test('a failed disk write leaves the menu open in place of reporting it as sent', async () => {
  const { tablet, child } = await createTestFamily({ sentMenu: DINNER });
  tablet.services.databases.setFailingOperations(['write']);

  await expect(chooseFoods(child, ['peas'])).rejects.toThrow('write failure');

  expect(getOpenMenuTitle(child)).toBe('Dinner');
});

test('a Plate that failed to save is written by the next sync', async () => {
  const family = await createTestFamily({ sentMenu: DINNER });
  family.phone.services.databases.setFailingOperations(['write']);
  await chooseFoods(family.child, ['peas']);
  await syncClients(family);

  family.phone.services.databases.setFailingOperations([]);
  await family.parent.syncNow();

  expect(await readChosenFoodIds(family.parent)).toEqual([['peas']]);
});

test('a Choice for a replaced menu is recorded as late', async () => {
  const family = await createFamilyWithOfflineChoice();
  await deliverMenuToServer(family.parent, 'Newer');

  await reconnectTablet(family);

  expect(await readPlates(family.parent)).toMatchObject([{ origin: 'tabletLate' }]);
});

test('a late Choice leaves the newer menu active', async () => {
  const family = await createFamilyWithOfflineChoice();
  await deliverMenuToServer(family.parent, 'Newer');

  await reconnectTablet(family);

  expect(getStatusByTitle(family.parent)).toEqual({ Dinner: 'cancelled', Newer: 'opened' });
});

test('a menu that was replaced while the tablet was suspended never shows', async () => {
  const { tablet, parent, child } = await createTestFamily({ savedMenus: [DINNER] });
  tablet.services.lifecycle.setForeground(false);
  await deliverMenuToServer(parent, 'A');
  await tablet.services.push.receiveMessage();
  await deliverMenuToServer(parent, 'B');

  tablet.services.lifecycle.setForeground(true);

  const firstShown = await waitForState(child.store, (reader) => reader.getValue(OPEN_MENU));
  expect(firstShown.menu.title).toBe('B');
});

test('a response that was delayed by a suspension does not show its replaced menu', async () => {
  const { tablet, parent, child } = await createTestFamily({ savedMenus: [DINNER] });
  tablet.services.lifecycle.setForeground(false);
  await child.syncNow();
  await deliverMenuToServer(parent, 'A');
  const releaseResponse = await holdSyncResponse(tablet);
  await deliverMenuToServer(parent, 'B');

  tablet.services.lifecycle.setForeground(true);
  releaseResponse();

  const firstShown = await waitForState(child.store, (reader) => reader.getValue(OPEN_MENU));
  expect(firstShown.menu.title).toBe('B');
});

test('a menu that arrived in the background shows on resuming offline', async () => {
  const { tablet, parent, child } = await createTestFamily({ savedMenus: [DINNER] });
  tablet.services.lifecycle.setForeground(false);
  await deliverMenuToServer(parent, 'A');
  await tablet.services.push.receiveMessage();

  tablet.services.network.setOffline(true);
  tablet.services.lifecycle.setForeground(true);

  const shown = await waitForState(child.store, (reader) => reader.getValue(OPEN_MENU));
  expect(shown.menu.title).toBe('A');
});
