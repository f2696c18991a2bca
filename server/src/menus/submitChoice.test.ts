import { randomUUID } from 'node:crypto';
import { buildChoice, buildFood, buildMenu, buildSection } from '../../../test/builders';
import { createPairedFamily, signIn } from '../../../test/server/families';
import { startTestServer, type TestServer } from '../../../test/server/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createFamilyWithMenu(menu = buildMenu()) {
  const family = await createPairedFamily(server);
  return { ...family, menu: await family.parent.sendMenu(menu) };
}

test('a Choice reaches the parent and marks the menu done', async () => {
  const { parent, child, menu } = await createFamilyWithMenu();

  const choice = await child.submitChoice(menu.id, buildChoice(menu, ['pancakes']));

  expect(await parent.getSentMenu(menu.id)).toEqual({ menu, status: 'done', choice });
});

test('an answered menu leaves the tablet', async () => {
  const { child, menu } = await createFamilyWithMenu();

  await child.submitChoice(menu.id, buildChoice(menu));

  expect(await child.getActiveMenu()).toBeNull();
});

test('a Choice of nothing is accepted', async () => {
  const { parent, child, menu } = await createFamilyWithMenu();

  await child.submitChoice(menu.id, buildChoice(menu, []));

  expect((await parent.getSentMenu(menu.id))?.choice?.selections).toEqual([]);
});

test('four copies of one Choice all succeed and store it once', async () => {
  const { parent, child, menu } = await createFamilyWithMenu();
  const choice = buildChoice(menu);

  await Promise.all([1, 2, 3, 4].map(() => child.submitChoice(menu.id, choice)));

  expect((await parent.sync()).sentMenus).toEqual([{ menu, status: 'done', choice }]);
});

test('a second Choice with another id is refused', async () => {
  const { child, menu } = await createFamilyWithMenu();
  await child.submitChoice(menu.id, buildChoice(menu));

  await expect(child.submitChoice(menu.id, buildChoice(menu))).rejects.toThrow('choice_exists');
});

test('a late Choice is stored on its cancelled menu and leaves the newer menu active', async () => {
  const { parent, child, menu } = await createFamilyWithMenu();
  const newerMenu = await parent.sendMenu(buildMenu());

  const choice = await child.submitChoice(menu.id, buildChoice(menu));

  expect((await parent.sync()).sentMenus).toEqual([
    { menu: newerMenu, status: 'sent', choice: null },
    { menu, status: 'cancelled', choice },
  ]);
});

test.each([
  ['more foods than the pick limit', { foodIds: ['toast', 'pancakes', 'peas'] }],
  ['one food twice', { foodIds: ['toast', 'toast'] }],
  ['a food that was not offered', { foodIds: ['broccoli'] }],
  ['a food that ran out', { foodIds: ['milk'] }],
  ['an unknown section', { sectionId: randomUUID() }],
])('a Choice with %s is refused', async (_description, changes) => {
  const foods = ['Toast', 'Pancakes', 'Peas', 'Milk'].map((name) => buildFood({ name }));
  const section = buildSection({ foods, pickLimit: 2 });
  const { child, menu } = await createFamilyWithMenu(
    buildMenu({ sections: [section], unavailableFoodIds: ['milk'] }),
  );
  const selections = [{ sectionId: section.id, foodIds: ['toast'], ...changes }];

  await expect(child.submitChoice(menu.id, { ...buildChoice(menu), selections })).rejects.toThrow(
    'choice_invalid',
  );
});

test('a second phone syncs both answered attempts at a reopened meal', async () => {
  const { parent, child, email, menu } = await createFamilyWithMenu();
  const firstChoice = await child.submitChoice(menu.id, buildChoice(menu, ['toast']));
  const reopenedMenu = {
    ...menu,
    id: randomUUID(),
    attemptNumber: 2,
    unavailableFoodIds: ['toast'],
  };
  await parent.sendMenu(reopenedMenu);
  const secondChoice = await child.submitChoice(reopenedMenu.id, buildChoice(menu, ['pancakes']));

  const { sentMenus } = await (await signIn(server, email)).sync();

  expect(sentMenus).toEqual([
    { menu, status: 'done', choice: firstChoice },
    { menu: reopenedMenu, status: 'done', choice: secondChoice },
  ]);
});
