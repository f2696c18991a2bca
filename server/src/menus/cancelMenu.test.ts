import { randomUUID } from 'node:crypto';
import { buildChoice, buildMenu } from '../../../test/builders';
import { createFamily, createPairedFamily, signIn } from '../../../test/server/families';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a cancelled menu leaves the tablet', async () => {
  const { parent, child } = await createPairedFamily(server);
  const menu = await parent.sendMenu(buildMenu());

  await parent.cancelMenu(menu.id);

  expect(await child.getActiveMenu()).toBeNull();
});

test('one phone can cancel the menu that another sent', async () => {
  const { parent, email } = await createFamily(server);
  const menu = await parent.sendMenu(buildMenu(), 50);

  await (await signIn(server, email)).cancelMenu(menu.id, 1);

  expect(await parent.getMenuStatus(menu.id)).toBe('cancelled');
});

test('cancelling an answered menu leaves it done', async () => {
  const { parent, child } = await createPairedFamily(server);
  const menu = await parent.sendMenu(buildMenu());
  await child.submitChoice(menu.id, buildChoice(menu));

  await parent.cancelMenu(menu.id);

  expect(await parent.getMenuStatus(menu.id)).toBe('done');
});

test('cancelling a replaced menu leaves its replacement active', async () => {
  const { parent } = await createFamily(server);
  const replacedMenu = await parent.sendMenu(buildMenu());
  const activeMenu = await parent.sendMenu(buildMenu());

  await parent.cancelMenu(replacedMenu.id);

  expect(await parent.getMenuStatus(activeMenu.id)).toBe('sent');
});

describe('a cancel that arrives before its Send', () => {
  test('makes the Send arrive cancelled', async () => {
    const { parent } = await createFamily(server);
    const menu = buildMenu();
    await parent.cancelMenu(menu.id, 2);

    await parent.sendMenu(menu, 1);

    expect(await parent.getMenuStatus(menu.id)).toBe('cancelled');
  });

  test('cancels the menu that the Send would have replaced', async () => {
    const { parent } = await createFamily(server);
    const earlierMenu = await parent.sendMenu(buildMenu(), 1);

    await parent.cancelMenu(randomUUID(), 3);

    expect(await parent.getMenuStatus(earlierMenu.id)).toBe('cancelled');
  });

  test('leaves a later menu active', async () => {
    const { parent } = await createFamily(server);
    const laterMenu = await parent.sendMenu(buildMenu(), 3);

    await parent.cancelMenu(randomUUID(), 2);

    expect(await parent.getMenuStatus(laterMenu.id)).toBe('sent');
  });

  test('does not lower the sequence number of the device', async () => {
    const { parent } = await createFamily(server);
    const latestMenu = await parent.sendMenu(buildMenu(), 4);
    await parent.cancelMenu(randomUUID(), 2);

    await parent.sendMenu(buildMenu(), 3);

    expect(await parent.getMenuStatus(latestMenu.id)).toBe('sent');
  });

  test('leaves the menu of another phone active', async () => {
    const { parent, email } = await createFamily(server);
    const menu = await (await signIn(server, email)).sendMenu(buildMenu(), 1);

    await parent.cancelMenu(randomUUID(), 2);

    expect(await parent.getMenuStatus(menu.id)).toBe('sent');
  });
});
