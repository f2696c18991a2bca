import { buildChoice, buildMenu } from '../../../test/builders';
import { createFamily, createPairedFamily, signIn } from '../../../test/server/families';
import { drainPushes } from '../../../test/server/jobs';
import {
  startInstance,
  startTestServer,
  type TestServer,
} from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clock: { now: () => Date.UTC(2027, 0, 11) } });
});
afterAll(() => server.stop());

async function getDeliveredPushes(token: string) {
  await drainPushes(server);
  return server.notifier.getMessages(token);
}

async function answerNewMenu({ parent, child }) {
  const menu = await parent.sendMenu(buildMenu());
  await child.submitChoice(menu.id, buildChoice(menu));
  return menu;
}

/** Makes the first attempt at one alert end in failure. */
async function failAlert(failure) {
  const family = await createPairedFamily(server);
  const token = await family.parent.registerPushToken();
  server.notifier.failureByToken.set(token, failure);
  await answerNewMenu(family);
  await drainPushes(server);
  server.notifier.failureByToken.delete(token);
  return { family, token };
}

test('a Choice alerts the parent with fixed text and the menu id', async () => {
  const family = await createPairedFamily(server);
  const token = await family.parent.registerPushToken();

  const menu = await answerNewMenu(family);

  expect((await getDeliveredPushes(token)).map(({ payload }) => payload)).toEqual([
    { aps: { alert: 'Choices are ready' }, sentMenuId: menu.id },
  ]);
});

test('a Send pushes silently to the tablet', async () => {
  const family = await createPairedFamily(server);
  const token = await family.child.registerPushToken();

  const menu = await answerNewMenu(family);

  expect(await getDeliveredPushes(token)).toMatchObject([
    { type: 'menuSent', sentMenuId: menu.id },
  ]);
});

test.each(['parent', 'child'])(
  'a push to a %s does not wait for the scheduled job',
  async (role) => {
    const instance = await startInstance(server);
    const family = await createPairedFamily(instance);
    const token = await family[role].registerPushToken();

    await answerNewMenu(family);
    await instance.stop();

    expect(server.notifier.getMessages(token)).toHaveLength(1);
  },
);

test('both phones of an account are alerted', async () => {
  const family = await createPairedFamily(server);
  const firstToken = await family.parent.registerPushToken();
  const secondToken = await (await signIn(server, family.email)).registerPushToken();

  await answerNewMenu(family);

  expect(await getDeliveredPushes(firstToken)).toHaveLength(1);
  expect(await getDeliveredPushes(secondToken)).toHaveLength(1);
});

test('four copies of one Choice send one alert', async () => {
  const { parent, child } = await createPairedFamily(server);
  const token = await parent.registerPushToken();
  const menu = await parent.sendMenu(buildMenu());
  const choice = buildChoice(menu);

  await Promise.all([1, 2, 3, 4].map(() => child.submitChoice(menu.id, choice)));

  expect(await getDeliveredPushes(token)).toHaveLength(1);
});

test('a Choice for a cancelled menu alerts the parent', async () => {
  const { parent, child } = await createPairedFamily(server);
  const token = await parent.registerPushToken();
  const menu = await parent.sendMenu(buildMenu());
  await parent.cancelMenu(menu.id);

  await child.submitChoice(menu.id, buildChoice(menu));

  expect(await getDeliveredPushes(token)).toHaveLength(1);
});

test('a token that another account registers gets no more alerts of the first', async () => {
  const family = await createPairedFamily(server);
  const token = await family.parent.registerPushToken();
  await (await createFamily(server)).parent.registerPushToken(token);

  await answerNewMenu(family);

  expect(await getDeliveredPushes(token)).toEqual([]);
});

test.each([
  [9_999, 0],
  [10_000, 1],
])('%i ms after the notifier threw, %i retries are delivered', async (elapsedMs, count) => {
  const { token } = await failAlert(new Error('Connection refused'));

  server.clock.advance(elapsedMs);

  expect(await getDeliveredPushes(token)).toHaveLength(count);
});

test.each([
  [59_999, 0],
  [60_000, 1],
])('%i ms into a 60 s Retry-After, %i retries are delivered', async (elapsedMs, count) => {
  const { token } = await failAlert({
    status: 'unavailable',
    reason: 'Quota',
    retryAfterMs: 60_000,
  });

  server.clock.advance(elapsedMs);

  expect(await getDeliveredPushes(token)).toHaveLength(count);
});

test('a delivered push is not sent again', async () => {
  const family = await createPairedFamily(server);
  const token = await family.parent.registerPushToken();
  await answerNewMenu(family);
  await drainPushes(server);

  server.clock.advance(60 * 60_000);

  expect(await getDeliveredPushes(token)).toHaveLength(1);
});

test('a push is dropped after 10 failed attempts', async () => {
  const { token } = await failAlert(new Error('Connection refused'));
  server.notifier.failureByToken.set(token, new Error('Connection refused'));
  for (let attemptNumber = 2; attemptNumber <= 10; attemptNumber++) {
    server.clock.advance(60 * 60_000);
    await drainPushes(server);
  }

  server.notifier.failureByToken.delete(token);
  server.clock.advance(24 * 60 * 60_000);

  expect(await getDeliveredPushes(token)).toEqual([]);
});

test('a pending alert is not delivered after the phone signs out', async () => {
  const { family, token } = await failAlert(new Error('Connection refused'));

  await family.parent.revokeDevice(family.parent.id);
  server.clock.advance(60_000);

  expect(await getDeliveredPushes(token)).toEqual([]);
});

test('a token that the provider reports as unregistered is cleared', async () => {
  const { family, token } = await failAlert({ status: 'unregistered' });

  await answerNewMenu(family);

  expect(await getDeliveredPushes(token)).toEqual([]);
});

test('a rejected push is dropped, and its token gets the next one', async () => {
  const { family, token } = await failAlert({ status: 'rejected', reason: 'Bad request' });
  server.clock.advance(60 * 60_000);

  const menu = await answerNewMenu(family);

  expect(await getDeliveredPushes(token)).toMatchObject([{ sentMenuId: menu.id }]);
});
