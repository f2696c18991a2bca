import { addCleanup } from '../../../test/cleanup';
import { buildFcmError, startFcmServer } from '../../../test/server/fcmServer';
import { createFcmNotifier } from './fcmNotifier';

const ALERT = { token: 'phone-token', type: 'choicesReady', sentMenuId: 'menu-1' } as const;

async function startNotifier() {
  const fcm = await startFcmServer();
  addCleanup(fcm.stop);
  return { fcm, notifier: createFcmNotifier(fcm) };
}

async function getResultOf(response) {
  const { fcm, notifier } = await startNotifier();
  fcm.queuedResponses.push(response);
  return notifier.sendPush(ALERT);
}

test('an alert has high priority and uses the choices channel', async () => {
  const { fcm, notifier } = await startNotifier();

  await notifier.sendPush(ALERT);

  expect(fcm.messages).toEqual([
    {
      token: 'phone-token',
      data: { type: 'choicesReady', sentMenuId: 'menu-1' },
      android: {
        priority: 'HIGH',
        notification: { title: 'Choices are ready', channel_id: 'choices', tag: 'menu-1' },
      },
      apns: {
        headers: { 'apns-push-type': 'alert', 'apns-priority': '10', 'apns-collapse-id': 'menu-1' },
        payload: { aps: { alert: 'Choices are ready', sound: 'default' } },
      },
    },
  ]);
});

test('a push to the tablet shows nothing and has background priority', async () => {
  const { fcm, notifier } = await startNotifier();

  await notifier.sendPush({ token: 'tablet-token', type: 'menuSent', sentMenuId: 'menu-1' });

  expect(fcm.messages).toEqual([
    {
      token: 'tablet-token',
      data: { type: 'menuSent', sentMenuId: 'menu-1' },
      android: { priority: 'NORMAL' },
      apns: {
        headers: { 'apns-push-type': 'background', 'apns-priority': '5' },
        payload: { aps: { 'content-available': 1 } },
      },
    },
  ]);
});

test('pushes share one access token', async () => {
  const { fcm, notifier } = await startNotifier();

  await Promise.all([notifier.sendPush(ALERT), notifier.sendPush(ALERT)]);
  await notifier.sendPush(ALERT);

  expect(fcm.accessTokens.size).toBe(1);
});

test('a rejected access token is replaced for the retry', async () => {
  const { fcm, notifier } = await startNotifier();
  await notifier.sendPush(ALERT);

  fcm.accessTokens.clear();

  expect((await notifier.sendPush(ALERT)).status).toBe('unavailable');
  expect((await notifier.sendPush(ALERT)).status).toBe('delivered');
});

test.each([
  [404, 'NOT_FOUND', 'UNREGISTERED', 'unregistered'],
  [404, 'NOT_FOUND', undefined, 'rejected'],
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'rejected'],
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'rejected'],
  [401, 'UNAUTHENTICATED', 'THIRD_PARTY_AUTH_ERROR', 'unavailable'],
  [500, 'INTERNAL', 'INTERNAL', 'unavailable'],
  [503, 'UNAVAILABLE', 'UNAVAILABLE', 'unavailable'],
])('%i %s with errorCode %s is reported as %s', async (code, status, errorCode, expectedStatus) => {
  expect((await getResultOf(buildFcmError(code, status, errorCode))).status).toBe(expectedStatus);
});

test.each([
  [{ 'retry-after': '120' }, 120_000],
  [{}, 60_000],
])('a 429 with headers %j delays the retry by %i ms', async (headers, retryAfterMs) => {
  const response = { ...buildFcmError(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'), headers };

  expect(await getResultOf(response)).toMatchObject({ status: 'unavailable', retryAfterMs });
});

test('an error page from a gateway is reported as unavailable', async () => {
  const result = await getResultOf({ status: 502, body: '<h1>Bad Gateway</h1>' });

  expect(result.status).toBe('unavailable');
});
