import { randomUUID } from 'node:crypto';
import { buildCredentials, buildMenu } from '../../../test/builders';
import {
  createFamily,
  createPairedFamily,
  pairTablet,
  submitPairCode,
} from '../../../test/server/families';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('the parent sees a tablet that has entered the code', async () => {
  const { parent } = await createFamily(server);

  const child = await pairTablet(server, await parent.createPairCode());

  expect((await parent.sync()).devices).toMatchObject([
    { role: 'parent', name: 'Phone' },
    { role: 'child', name: 'Tablet', id: child.id },
  ]);
});

test('a code has 6 characters with no vowels or look-alikes, and lasts 15 minutes', async () => {
  const { parent } = await createFamily(server);

  expect((await parent.request('POST', '/pair-codes', { id: randomUUID() })).body).toEqual({
    code: expect.stringMatching(/^[23456789BCDFGHJKMNPQRSTVWXZ]{6}$/),
    expiresInMs: 900_000,
  });
});

test('a code works after 14 minutes', async () => {
  const { parent, familyId } = await createFamily(server);
  const code = await parent.createPairCode();

  server.clock.advance(14 * 60_000);

  expect((await submitPairCode(server, buildCredentials(), code)).body).toMatchObject({ familyId });
});

test('a code that is 15 minutes old creates no device', async () => {
  const { parent } = await createFamily(server);
  const code = await parent.createPairCode();

  server.clock.advance(15 * 60_000);

  await expect(pairTablet(server, code)).rejects.toThrow('code_invalid');
  expect(await parent.getDeviceIds('child')).toEqual([]);
});

test('a code works once', async () => {
  const { parent } = await createFamily(server);
  const code = await parent.createPairCode();
  await pairTablet(server, code);

  await expect(pairTablet(server, code)).rejects.toThrow('code_invalid');
});

test('of several tablets that redeem one code at once, one is paired', async () => {
  const { parent } = await createFamily(server);
  const code = await parent.createPairCode();

  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => submitPairCode(server, buildCredentials(), code)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test('a new code invalidates the previous one', async () => {
  const { parent } = await createFamily(server);
  const firstCode = await parent.createPairCode();

  await parent.createPairCode();

  await expect(pairTablet(server, firstCode)).rejects.toThrow('code_invalid');
});

test('a repeated request for a code returns the same code', async () => {
  const { parent } = await createFamily(server);
  const requestId = randomUUID();
  const code = await parent.createPairCode(requestId);

  expect(await parent.createPairCode(requestId)).toBe(code);
});

test('a delayed repeat of an earlier request leaves the newer code valid', async () => {
  const { parent } = await createFamily(server);
  const firstRequestId = randomUUID();
  await parent.createPairCode(firstRequestId);
  const newerCode = await parent.createPairCode();

  await parent.createPairCode(firstRequestId);

  expect((await submitPairCode(server, buildCredentials(), newerCode)).status).toBe(200);
});

test('concurrent repeats of a pairing all succeed', async () => {
  const { parent } = await createFamily(server);
  const code = await parent.createPairCode();
  const credentials = buildCredentials();

  const responses = await Promise.all(
    [1, 2, 3].map(() => submitPairCode(server, credentials, code)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await parent.getDeviceIds('child')).toEqual([credentials.deviceId]);
});

test('pairing a new tablet revokes the old one', async () => {
  const { parent, child } = await createPairedFamily(server);

  await pairTablet(server, await parent.createPairCode());

  await expect(child.sync()).rejects.toThrow('device_revoked');
});

test('a delayed duplicate of a pairing does not revive an unpaired tablet', async () => {
  const { parent } = await createFamily(server);
  const code = await parent.createPairCode();
  const child = await pairTablet(server, code);
  await parent.revokeDevice(child.id);

  const response = await submitPairCode(server, child.credentials, code);

  expect(response.error?.code).toBe('device_revoked');
  expect(await parent.getDeviceIds('child')).toEqual([]);
});

test('a delayed request with the code of another family does not move a paired tablet', async () => {
  const { parent, child } = await createPairedFamily(server);
  const otherFamily = await createFamily(server);

  await submitPairCode(server, child.credentials, await otherFamily.parent.createPairCode());

  expect(await parent.getDeviceIds('child')).toEqual([child.id]);
});

test('a code entered with revoked credentials stays usable', async () => {
  const { parent, child } = await createPairedFamily(server);
  await parent.revokeDevice(child.id);
  const code = await parent.createPairCode();

  await submitPairCode(server, child.credentials, code);

  expect((await submitPairCode(server, buildCredentials(), code)).status).toBe(200);
});

test('a menu sent before pairing arrives on the new tablet', async () => {
  const { parent } = await createFamily(server);
  const menu = await parent.sendMenu(buildMenu());

  const child = await pairTablet(server, await parent.createPairCode());

  expect(await child.getActiveMenu()).toEqual(menu);
});
