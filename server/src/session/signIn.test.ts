import { buildCredentials, buildEmail } from '../../../test/builders';
import { addCleanup } from '../../../test/cleanup';
import {
  createFamily,
  requestSignInCode,
  signIn,
  submitSignInCode,
} from '../../../test/server/families';
import { readServerState } from '../../../test/server/readServerState';
import { sendRequest } from '../../../test/server/sendRequest';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function startSignIn(email = buildEmail()) {
  const credentials = buildCredentials();
  return { email, credentials, code: await requestSignInCode(server, credentials, email) };
}

test('the emailed code signs in a new parent, who has no family', async () => {
  const { email, credentials, code } = await startSignIn();

  const response = await submitSignInCode(server, credentials, code);

  expect(response.body).toEqual({ accessToken: expect.any(String), email, family: null });
});

test('the link has the configured origin and carries the code in its fragment', async () => {
  const { email, code } = await startSignIn();

  expect(server.mailer.getLastMessage(email)).toMatchObject({
    link: `https://menu.example.com/sign-in#code=${code}`,
    html: expect.stringContaining(`href="https://menu.example.com/sign-in#code=${code}"`),
  });
});

test('spellings of one address that differ in case and spaces share an account', async () => {
  const familyId = await (await signIn(server, ' Kim@Example.com ')).createFamily();
  const { credentials, code } = await startSignIn('kim@example.com');

  const response = await submitSignInCode(server, credentials, code);

  expect(response.body).toMatchObject({ email: 'kim@example.com', family: { id: familyId } });
});

test('a code typed in lower case with a space is accepted', async () => {
  const { credentials, code } = await startSignIn();
  const typedCode = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();

  expect((await submitSignInCode(server, credentials, typedCode)).status).toBe(200);
});

test('the link still signs in after a mail scanner has fetched it', async () => {
  const { credentials, code } = await startSignIn();

  await sendRequest(server, 'HEAD', `/sign-in#code=${code}`);
  await sendRequest(server, 'GET', `/sign-in#code=${code}`);

  expect((await submitSignInCode(server, credentials, code)).status).toBe(200);
});

test.each([0, 1])('after two requests, the code at index %i signs in', async (index) => {
  const { email, credentials, code } = await startSignIn();
  const codes = [code, await requestSignInCode(server, credentials, email)];

  expect((await submitSignInCode(server, credentials, codes[index])).status).toBe(200);
});

test.each([
  [14, 200],
  [15, 400],
])('a code that is %i minutes old gets status %i', async (minuteCount, expectedStatus) => {
  const { credentials, code } = await startSignIn();

  server.clock.advance(minuteCount * 60_000);

  expect((await submitSignInCode(server, credentials, code)).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong attempts, the right code gets status %i', async (count, expectedStatus) => {
  const { credentials, code } = await startSignIn();

  await Promise.all(
    Array.from({ length: count }, () => submitSignInCode(server, credentials, 'AAAAAAAA')),
  );

  expect((await submitSignInCode(server, credentials, code)).status).toBe(expectedStatus);
});

test.each(['deviceId', 'deviceSecret'])('a code does not work with another %s', async (field) => {
  const { credentials, code } = await startSignIn();
  const otherCredentials = { ...credentials, [field]: buildCredentials()[field] };

  expect((await submitSignInCode(server, otherCredentials, code)).error?.code).toBe('code_invalid');
});

test('concurrent repeats of a verification all succeed', async () => {
  const { credentials, code } = await startSignIn();

  const responses = await Promise.all(
    [1, 2, 3].map(() => submitSignInCode(server, credentials, code)),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('a repeat of a verification needs the device secret', async () => {
  const { credentials, code } = await startSignIn();
  await submitSignInCode(server, credentials, code);

  const response = await submitSignInCode(
    server,
    { ...buildCredentials(), deviceId: credentials.deviceId },
    code,
  );

  expect(response.error?.code).toBe('device_revoked');
});

test('a phone that missed a response and then verifies another address gets that account', async () => {
  const { credentials, code } = await startSignIn();
  await submitSignInCode(server, credentials, code);
  const secondCode = await requestSignInCode(server, credentials, 'second@example.com');

  const response = await submitSignInCode(server, credentials, secondCode);

  expect(response.body).toMatchObject({ email: 'second@example.com' });
});

test('a delayed duplicate of a verification does not revive a removed phone', async () => {
  const { parent, email } = await createFamily(server);
  const { credentials, code } = await startSignIn(email);
  await submitSignInCode(server, credentials, code);
  await parent.revokeDevice(credentials.deviceId);

  const response = await submitSignInCode(server, credentials, code);

  expect(response.error?.code).toBe('device_revoked');
  expect(await parent.getDeviceIds('parent')).toEqual([parent.id]);
});

test('a new code does not revive a signed-out phone', async () => {
  const { parent, email } = await createFamily(server);
  await parent.revokeDevice(parent.id);
  const code = await requestSignInCode(server, parent.credentials, email);

  const response = await submitSignInCode(server, parent.credentials, code);

  expect(response.error?.code).toBe('device_revoked');
});

test('neither the code nor the device secret is stored', async () => {
  const { credentials } = await signIn(server);
  const code = await requestSignInCode(server, credentials);

  const storedText = JSON.stringify(await readServerState(server));

  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(credentials.deviceSecret);
});

test.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'the address %j is rejected',
  async (email) => {
    await expect(startSignIn(email)).rejects.toThrow('invalid_request: email');
  },
);

test('an unreachable mail server is reported as service_unavailable', async () => {
  server.mailer.isReachable = false;
  addCleanup(() => (server.mailer.isReachable = true));

  await expect(startSignIn()).rejects.toThrow('service_unavailable');
});
