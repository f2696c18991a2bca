import { signInParent } from '../dev/demo/headlessSession';
import { waitForState } from '../dev/demo/waitForState';
import { buildChoice, buildMenu } from '../test/builders';
import { DINNER, readPlates, sendTitledMenu } from '../test/meals';
import { restartDevice } from '../test/testDevice';
import { addParentPhone, createTestFamily } from '../test/testFamily';
import { loadJournalMonths, putPlates } from './parent/journal/journalTables';
import { deleteAccount } from './parent/settings/account';
import { DEVICES } from './parent/settings/family';
import { getCurrentMenu } from './parent/menus/sentMenus';
import { endSession } from './session/endSession';
import { RETIRED_DEVICES } from './session/installation';
import { getTabletStorageName } from './storage/familyStorage';

async function createFamilyWithPlates(plateCount) {
  const family = await createTestFamily({ stage: 'signedIn' });
  const plates = Array.from({ length: plateCount }, () => buildMenu()).map((menu) => ({
    id: menu.mealId,
    menu,
    choice: buildChoice(menu),
  }));
  await loadJournalMonths(family.parent.store, [plates[0].menu.mealDate]);
  await family.parent.store.write((transaction) => putPlates(transaction, plates));
  return family;
}

async function switchAccount({ phone, server }, email) {
  const { installation, deviceId } = phone.runtime.getState().client;
  await endSession(installation, deviceId);
  const readCode = async () => server.mailer.getLastMessage(email).code;
  return signInParent(phone.runtime, { email, nickname: 'Jo' }, readCode);
}

test('a failed first read is reported, and a retry finds all 1,000 plates', async () => {
  const { phone } = await createFamilyWithPlates(1000);
  phone.services.databases.setFailingOperations(['read']);
  await restartDevice(phone);
  expect(phone.runtime.getState().status).toBe('failed');

  phone.services.databases.setFailingOperations([]);
  await phone.runtime.load();

  expect(await readPlates(phone.runtime.getState().client)).toHaveLength(1000);
});

test('another parent on the same phone sees no plates', async () => {
  const family = await createFamilyWithPlates(5);

  const otherParent = await switchAccount(family, 'other@example.com');

  expect(await readPlates(otherParent)).toEqual([]);
});

test('the first parent sees their plates after another parent has used the phone', async () => {
  const family = await createFamilyWithPlates(5);
  await switchAccount(family, 'other@example.com');

  const firstParent = await switchAccount(family, family.parent.email);

  expect(await readPlates(firstParent)).toHaveLength(5);
});

test('a Send that was queued at sign-out is gone after signing in again', async () => {
  const family = await createTestFamily({ savedMenus: [DINNER] });
  family.phone.services.network.addFault({ effect: 'dropRequest', pathPattern: /^\/menus/ });
  await sendTitledMenu(family.parent, 'Queued');

  const parent = await switchAccount(family, family.parent.email);

  expect(getCurrentMenu(parent.store, family.clock.now())).toBeNull();
});

test('an offline sign-out revokes the device when the network returns', async () => {
  const family = await createTestFamily({ stage: 'signedIn' });
  const { phone, parent } = await addParentPhone(family);
  phone.services.network.setOffline(true);
  await endSession(parent.installation, parent.deviceId);

  phone.services.network.setOffline(false);
  await waitForState(
    parent.installation.store,
    (reader) => reader.getRecords(RETIRED_DEVICES).length === 0,
  );

  await family.parent.syncNow();
  expect(family.parent.store.getValue(DEVICES)).toMatchObject([{ id: family.parent.deviceId }]);
  expect(phone.services.secureStorage.secrets.size).toBe(0);
});

test('a tablet that reconnects after the account was deleted shows Join with its data erased', async () => {
  const { tablet, parent } = await createTestFamily({ sentMenu: DINNER });
  tablet.services.network.setOffline(true);
  await deleteAccount(parent);

  tablet.services.network.setOffline(false);
  await waitForState(tablet.runtime, (state) => state.status === 'joining');

  const database = await tablet.services.databases.openDatabase(
    getTabletStorageName(parent.familyId),
  );
  expect(await database.readRows('values')).toEqual([]);
  await database.close();
});

test('a locked keychain fails the load and keeps the session', async () => {
  const { phone } = await createTestFamily({ stage: 'signedIn' });
  phone.services.secureStorage.setLocked(true);
  await restartDevice(phone);

  phone.services.secureStorage.setLocked(false);
  await phone.runtime.load();

  expect(phone.runtime.getState().status).toBe('parent');
});

test('a load that failed in the background is retried in the foreground', async () => {
  const { tablet } = await createTestFamily();
  tablet.services.lifecycle.setForeground(false);
  tablet.services.secureStorage.setLocked(true);
  await restartDevice(tablet);

  tablet.services.secureStorage.setLocked(false);
  tablet.services.lifecycle.setForeground(true);

  await waitForState(tablet.runtime, ({ status }) => status !== 'failed');
  expect(tablet.runtime.getState().status).toBe('child');
});

test('a phone restored from a system backup, which has no secret, shows Welcome', async () => {
  const { phone } = await createTestFamily({ stage: 'signedIn' });
  phone.services.secureStorage.secrets.clear();

  await restartDevice(phone);

  expect(phone.runtime.getState()).toMatchObject({ session: { status: 'signedOut' } });
});

test.each([
  ['phone', 'parent'],
  ['tablet', 'child'],
])('the %s opens with no network', async (deviceName, expectedStatus) => {
  const device = (await createTestFamily())[deviceName];
  device.services.network.setOffline(true);

  await restartDevice(device);

  expect(device.runtime.getState().status).toBe(expectedStatus);
});
