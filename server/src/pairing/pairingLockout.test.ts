import { buildCredentials } from '../../../test/builders';
import { createFamily, submitPairCode } from '../../../test/server/families';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function enterWrongCodes(count: number, credentials = buildCredentials()) {
  for (let index = 0; index < count; index++) {
    await submitPairCode(server, credentials, 'AAAAAA');
  }
  return credentials;
}

async function enterValidCode(credentials) {
  const { parent } = await createFamily(server);
  return submitPairCode(server, credentials, await parent.createPairCode());
}

test('four wrong codes do not lock pairing', async () => {
  const credentials = await enterWrongCodes(4);

  expect((await enterValidCode(credentials)).status).toBe(200);
});

test('five wrong codes still lock pairing 4 minutes later', async () => {
  const credentials = await enterWrongCodes(5);

  server.clock.advance(4 * 60_000);

  expect((await enterValidCode(credentials)).error?.code).toBe('pairing_locked');
});

test('the lockout ends after 5 minutes', async () => {
  const credentials = await enterWrongCodes(5);

  server.clock.advance(5 * 60_000);

  expect((await enterValidCode(credentials)).status).toBe(200);
});

test('the count starts again after a lockout', async () => {
  const credentials = await enterWrongCodes(5);
  server.clock.advance(5 * 60_000);

  await enterWrongCodes(4, credentials);

  expect((await enterValidCode(credentials)).status).toBe(200);
});

test('wrong codes from 10 minutes ago do not count', async () => {
  const credentials = await enterWrongCodes(4);
  server.clock.advance(10 * 60_000);

  await enterWrongCodes(1, credentials);

  expect((await enterValidCode(credentials)).status).toBe(200);
});

test('a lockout does not affect another tablet', async () => {
  await enterWrongCodes(5);

  expect((await enterValidCode(buildCredentials())).status).toBe(200);
});
