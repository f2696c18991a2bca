import { buildCredentials, buildEmail } from '../../../test/builders';
import { addCleanup } from '../../../test/cleanup';
import { sendRequest } from '../../../test/server/sendRequest';
import {
  startInstance,
  startTestServer,
  type TestServer,
} from '../../../test/server/startTestServer';

const WINDOW_MS = 15 * 60_000;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    clock: { now: () => Date.UTC(2027, 0, 11) },
    config: {
      trustedProxies: ['loopback'],
      rateLimits: { attemptsPerIpAddress: 2, refreshesPerIpAddress: 3, emailsPerRecipient: 1 },
    },
  });
});
afterAll(() => server.stop());
beforeEach(() => server.clock.advance(WINDOW_MS));

function sendAttempt({
  path = '/session/request',
  ipAddress = '192.0.2.1',
  email = buildEmail(),
  instance = server,
} = {}) {
  const code = path === '/pair' ? 'AAAAAA' : 'AAAAAAAA';
  const body = { ...buildCredentials(), deviceName: 'Device', email, code };
  return sendRequest(instance, 'POST', path, { body, headers: { 'x-forwarded-for': ipAddress } });
}

async function exhaustLimit(options = {}) {
  await sendAttempt(options);
  await sendAttempt(options);
}

test.each([
  ['/session/request', 2],
  ['/session/verify', 2],
  ['/pair', 2],
  ['/session/refresh', 3],
])('%s admits %i of 6 concurrent requests from one IP address', async (path, expectedCount) => {
  const responses = await Promise.all(Array.from({ length: 6 }, () => sendAttempt({ path })));

  expect(responses.filter(({ status }) => status !== 429)).toHaveLength(expectedCount);
});

test('the emails to one recipient are limited across IP addresses', async () => {
  await sendAttempt({ email: 'kim@example.com' });

  const response = await sendAttempt({ email: 'KIM@example.com', ipAddress: '192.0.2.2' });

  expect(response.error?.code).toBe('rate_limited');
  expect(server.mailer.messages.filter(({ to }) => to === 'kim@example.com')).toHaveLength(1);
});

test('Retry-After holds the seconds left in the window', async () => {
  await exhaustLimit();

  server.clock.advance(5 * 60_000);

  expect((await sendAttempt()).headers.get('retry-after')).toBe('600');
});

test('the limit resets after 15 minutes', async () => {
  await exhaustLimit();

  server.clock.advance(WINDOW_MS);

  expect((await sendAttempt()).status).toBe(200);
});

test.each([
  ['192.0.2.1', '192.0.2.2', 200],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
])('with %s at its limit, %s gets status %i', async (limitedAddress, ipAddress, expectedStatus) => {
  await exhaustLimit({ ipAddress: limitedAddress });

  expect((await sendAttempt({ ipAddress })).status).toBe(expectedStatus);
});

test('a limit reached on one instance holds on another', async () => {
  const instance = await startInstance(server);
  addCleanup(instance.stop);

  await exhaustLimit();

  expect((await sendAttempt({ instance })).status).toBe(429);
});

test('X-Forwarded-For is ignored unless the proxy is trusted', async () => {
  const config = { ...server.config, trustedProxies: [] };
  const instance = await startInstance({ ...server, config });
  addCleanup(instance.stop);

  await exhaustLimit({ instance });

  expect((await sendAttempt({ instance, ipAddress: '192.0.2.2' })).status).toBe(429);
});
