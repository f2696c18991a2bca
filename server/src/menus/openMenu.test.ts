import { buildChoice, buildMenu } from '../../../test/builders';
import { createPairedFamily } from '../../../test/server/families';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('the parent sees that the tablet has opened the menu', async () => {
  const { parent, child } = await createPairedFamily(server);
  const menu = await parent.sendMenu(buildMenu());

  await child.openMenu(menu.id);

  expect(await parent.getMenuStatus(menu.id)).toBe('opened');
});

test('opening an answered menu leaves it done', async () => {
  const { parent, child } = await createPairedFamily(server);
  const menu = await parent.sendMenu(buildMenu());
  await child.submitChoice(menu.id, buildChoice(menu));

  await child.openMenu(menu.id);

  expect(await parent.getMenuStatus(menu.id)).toBe('done');
});

test('opening a cancelled menu leaves it cancelled', async () => {
  const { parent, child } = await createPairedFamily(server);
  const menu = await parent.sendMenu(buildMenu());
  await parent.cancelMenu(menu.id);

  await child.openMenu(menu.id);

  expect(await parent.getMenuStatus(menu.id)).toBe('cancelled');
});
