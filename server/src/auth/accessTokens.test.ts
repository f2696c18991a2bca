import { randomUUID } from 'node:crypto';
import { buildCredentials } from '../../../test/builders';
import { createFamily, createPairedFamily, signIn } from '../../../test/server/families';
import { sendRequest } from '../../../test/server/sendRequest';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';
import { createAccessTokens } from './accessTokens';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function requestSync(accessToken: string) {
  return sendRequest(server, 'GET', '/sync', { accessToken });
}

function requestRefresh(body: object) {
  return sendRequest(server, 'POST', '/session/refresh', { body });
}

test('an access token is valid after 14 minutes', async () => {
  const { parent } = await createFamily(server);

  server.clock.advance(14 * 60_000);

  expect((await requestSync(parent.accessToken)).status).toBe(200);
});

test('an access token expires after 15 minutes', async () => {
  const { parent } = await createFamily(server);

  server.clock.advance(15 * 60_000);

  expect((await requestSync(parent.accessToken)).error?.code).toBe('token_invalid');
});

test('an access token that has been used also expires after 15 minutes', async () => {
  const { parent } = await createFamily(server);
  await parent.sync();

  server.clock.advance(15 * 60_000);

  expect((await requestSync(parent.accessToken)).error?.code).toBe('token_invalid');
});

test.each(['parent', 'child'])('a %s can refresh again after a lost response', async (role) => {
  const device = (await createPairedFamily(server))[role];
  server.clock.advance(400 * 24 * 60 * 60_000);
  await requestRefresh(device.credentials);

  await device.refreshToken();

  expect((await requestSync(device.accessToken)).status).toBe(200);
});

test.each(['deviceId', 'deviceSecret'])('a refresh with a wrong %s is refused', async (field) => {
  const { credentials } = await signIn(server);

  const response = await requestRefresh({ ...credentials, [field]: buildCredentials()[field] });

  expect(response.error?.code).toBe('device_revoked');
});

test('a revoked device cannot refresh', async () => {
  const { parent, child } = await createPairedFamily(server);

  await parent.revokeDevice(child.id);

  await expect(child.refreshToken()).rejects.toThrow('device_revoked');
});

test('a token signed with another secret is invalid', async () => {
  const { child, familyId } = await createPairedFamily(server);
  const { issueToken } = await createAccessTokens('another secret', server.clock);

  const token = await issueToken({ id: child.id, role: 'child', parentId: null, familyId });

  expect((await requestSync(token)).error?.code).toBe('token_invalid');
});

test.each([
  ['family', { familyId: randomUUID() }],
  ['role', { role: 'parent' }],
])('a token whose %s differs from the device is invalid', async (_claim, changes) => {
  const { child, familyId } = await createPairedFamily(server);
  const { issueToken } = await createAccessTokens(server.config.signingSecret, server.clock);

  const token = await issueToken({
    id: child.id,
    role: 'child',
    parentId: null,
    familyId,
    ...changes,
  });

  expect((await requestSync(token)).error?.code).toBe('token_invalid');
});
