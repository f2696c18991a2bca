import { randomUUID } from 'node:crypto';
import { buildChoice, buildCredentials, buildEmail } from '../../../test/builders';
import {
  createFamily,
  createPairedFamily,
  requestSignInCode,
  signIn,
  submitSignInCode,
} from '../../../test/server/families';
import { drainPushes } from '../../../test/server/jobs';
import { readServerState } from '../../../test/server/readServerState';
import { createPopulatedFamily } from '../../../test/server/routeExamples';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';
import { subscribeDevice } from '../../../test/server/TestSocket';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createFamilyInEveryTable() {
  const family = await createPopulatedFamily(server);
  const { parent, child, menu, email } = family;
  server.notifier.failureByToken.set(await parent.registerPushToken(), new Error('Unreachable'));
  await child.submitChoice(menu.id, buildChoice(menu));
  await drainPushes(server);
  await parent.revokeDevice((await signIn(server, email)).id);
  await requestSignInCode(server, buildCredentials(), email);
  return family;
}

/** Leaves out the counters of IP addresses, which are keyed by route and belong to no family. */
async function readAccountData() {
  const state = await readServerState(server);
  return { ...state, rate_limits: state.rate_limits.filter((row) => !row.includes('"key":"/')) };
}

test('deleting an account removes exactly the rows and files that it added', async () => {
  await createFamilyInEveryTable();
  const dataBefore = await readAccountData();
  const { parent } = await createFamilyInEveryTable();

  await parent.deleteAccount();

  expect(Object.values(dataBefore)).not.toContainEqual([]);
  expect(await readAccountData()).toEqual(dataBefore);
});

test('a repeated deletion succeeds', async () => {
  const { parent } = await createFamily(server);
  await parent.deleteAccount();

  const response = await parent.request('DELETE', '/family');

  expect(response).toMatchObject({ status: 200, body: { acknowledged: true } });
});

test('a tablet that was offline during the deletion is revoked when it reconnects', async () => {
  const { parent, child } = await createPairedFamily(server);
  await parent.deleteAccount();

  server.clock.advance(60 * 60_000);

  await expect(child.sync()).rejects.toThrow('device_revoked');
});

test('deleting an account closes the socket of its tablet', async () => {
  const { parent, child } = await createPairedFamily(server);
  const socket = await subscribeDevice(child);

  await parent.deleteAccount();

  expect(await socket.waitForClose()).toEqual({ code: 4401, reason: 'device_revoked' });
});

test('signing in after the deletion starts a new account', async () => {
  const { parent, email } = await createFamily(server);

  await parent.deleteAccount();

  await expect((await signIn(server, email)).sync()).rejects.toThrow('family_required');
});

test('a delayed duplicate of the verification does not recreate the account', async () => {
  const { parent, email } = await createFamily(server);
  const { code } = server.mailer.getLastMessage(email);
  await parent.deleteAccount();

  const response = await submitSignInCode(server, parent.credentials, code);

  expect(response.error?.code).toBe('code_invalid');
});

test('a parent with no family can delete the account', async () => {
  const email = buildEmail();

  await (await signIn(server, email)).deleteAccount();

  expect(JSON.stringify(await readServerState(server))).not.toContain(email);
});

test('writes that race with the deletion leave nothing behind', async () => {
  const { parent, child, menu, photo, familyId } = await createPopulatedFamily(server);

  await Promise.all([
    parent.request('PUT', `/images/${randomUUID()}`, photo),
    child.request('PUT', `/menus/${menu.id}/choice`, buildChoice(menu)),
    parent.deleteAccount(),
    parent.request('POST', '/pair-codes', { id: randomUUID() }),
  ]);

  expect(JSON.stringify(await readServerState(server))).not.toContain(familyId);
});
