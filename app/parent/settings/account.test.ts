import { loadRuntimeState, signInParent } from '../../../dev/demo/headlessSession';
import { buildMenuContent } from '../../../dev/demo/seedKitchen';
import { waitForState } from '../../../dev/demo/waitForState';
import { addParentPhone, createTestFamily } from '../../../test/testFamily';
import { getFamilyStorageName } from '../../storage/familyStorage';
import { openStore } from '../../storage/store';
import { countPlates, JOURNAL_MONTHS } from '../journal/journalTables';
import { sendMenu } from '../menus/sendMenu';
import { getCurrentMenu } from '../menus/sentMenus';
import { removeDevice } from '../pairing/removeDevice';
import { deleteAccount, signOut } from './account';
import { describeUnsentChanges } from './unsentChanges';

const sentMenu = { title: 'Dinner', sections: [{ name: 'Main', foodIds: ['toast'] }] };
const ONE_PLATE = { sentMenu, chosenFoodIds: ['toast'] };

/** Returns the reason that Welcome shows, and the number of plates that are still on the phone. */
async function readSignedOutState({ phone, parent }) {
  const { session } = await loadRuntimeState(phone.runtime, 'onboarding');
  const storageName = getFamilyStorageName(parent.familyId);
  const store = await openStore(phone.services.databases, storageName, [JOURNAL_MONTHS]);
  await store.close();
  return { reason: session.reason, plateCount: countPlates(store) };
}

function signInAs({ phone, server }, email) {
  const readCode = async () => server.mailer.getLastMessage(email).code;
  return signInParent(phone.runtime, { email, nickname: 'Jo' }, readCode);
}

async function createFamilyWithQueuedSend() {
  const family = await createTestFamily({ foods: ['toast'] });
  family.phone.services.network.setOffline(true);
  await sendMenu(family.parent, buildMenuContent(sentMenu), 'today');
  return family;
}

test('deleting the account erases the plates', async () => {
  const family = await createTestFamily(ONE_PLATE);

  await deleteAccount(family.parent);

  expect(await readSignedOutState(family)).toEqual({ reason: 'accountDeleted', plateCount: 0 });
});

test('the plates are erased if a sync sees the revocation before the response arrives', async () => {
  const family = await createTestFamily(ONE_PLATE);
  const { network } = family.phone.services;
  network.addFault({ effect: 'holdResponse', method: 'DELETE' });
  const deletion = deleteAccount(family.parent);
  await waitForState(family.phone.runtime, ({ status }) => status === 'onboarding');

  network.removeFaults();
  await deletion;

  expect(await readSignedOutState(family)).toEqual({ reason: 'accountDeleted', plateCount: 0 });
});

test('a deletion whose first response is lost erases the plates', async () => {
  const family = await createTestFamily(ONE_PLATE);
  const { network } = family.phone.services;
  network.addFault({ effect: 'dropResponse', method: 'DELETE', requestCount: 1 });

  await deleteAccount(family.parent);

  expect(await readSignedOutState(family)).toEqual({ reason: 'accountDeleted', plateCount: 0 });
});

test('a deletion that is never acknowledged erases nothing and claims no deletion', async () => {
  const family = await createTestFamily(ONE_PLATE);
  family.phone.services.network.addFault({ effect: 'dropResponse', method: 'DELETE' });

  await expect(deleteAccount(family.parent)).rejects.toThrow('no valid response');
  await family.parent.syncNow();

  expect(await readSignedOutState(family)).toEqual({ reason: 'revoked', plateCount: 1 });
});

test('a removed phone that tries to delete the account keeps its plates', async () => {
  const family = await createTestFamily(ONE_PLATE);
  const otherPhone = await addParentPhone(family);
  family.phone.services.network.addFault({ effect: 'dropRequest', pathPattern: /^\/sync/ });
  await family.parent.syncNow();
  await removeDevice(otherPhone.parent, family.parent.deviceId);

  await deleteAccount(family.parent);

  expect(await readSignedOutState(family)).toEqual({ reason: 'revoked', plateCount: 1 });
});

test.each([
  ['other@example.com', 0],
  ['parent@example.com', 1],
])('after a sign-out, the plate count of %s is %i', async (email, expectedCount) => {
  const family = await createTestFamily(ONE_PLATE);

  await signOut(family.parent);

  expect(countPlates((await signInAs(family, email)).store)).toBe(expectedCount);
});

test('the sign-out warning names a queued Send', async () => {
  const { parent } = await createFamilyWithQueuedSend();

  expect(describeUnsentChanges(parent.store)).toEqual(['“Dinner” will not go to the tablet.']);
});

test('signing out discards a queued Send', async () => {
  const family = await createFamilyWithQueuedSend();

  await signOut(family.parent);

  family.phone.services.network.setOffline(false);
  const parent = await signInAs(family, family.parent.email);
  expect(getCurrentMenu(parent.store, family.clock.now())).toBeNull();
});
