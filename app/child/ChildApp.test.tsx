import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { createTestFamily } from '../../test/testFamily';
import { buildMenu } from '../../test/builders';
import { signIn } from '../../test/server/families';

const DINNER = { title: 'Dinner', sections: [{ name: 'Main', foodIds: ['toast', 'peas'] }] };

async function renderTablet(setup = {}) {
  const { server, clock, tablet, parent } = await createTestFamily(setup);
  await renderApp(tablet);
  await screen.findByRole('heading');
  return { clock, tablet, parentApi: await signIn(server, parent.email) };
}

const findTile = (name) => screen.findByRole('checkbox', { name });

async function chooseToast() {
  await fireEvent.press(await findTile('Toast'));
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('a paired tablet with no menu waits, and has no controls', async () => {
  await renderTablet();

  expect(screen.getByRole('heading')).toHaveTextContent('No menu yet');
  expect(screen.queryAllByRole(/button|link/)).toEqual([]);
});

test('a menu that arrives on Waiting opens without the New menu card', async () => {
  const { parentApi, clock } = await renderTablet();

  await parentApi.sendMenu(buildMenu({ sentAt: clock.now() }));

  await waitFor(() => expect(screen.queryByText('No menu yet')).not.toBeOnTheScreen());
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('a replacement shows the New menu card, then the menu with no picks', async () => {
  const { parentApi, clock } = await renderTablet({ sentMenu: DINNER });
  await fireEvent.press(await findTile('Toast'));
  clock.setPaused(true);

  await parentApi.sendMenu(buildMenu({ sentAt: clock.now() }));

  expect(await screen.findByText('New menu')).toBeOnTheScreen();
  clock.advanceTime(2000);
  expect(await findTile('Toast')).not.toBeChecked();
});

test('a menu that is taken back shows its card, then Waiting', async () => {
  const { parentApi, clock } = await renderTablet();
  const menu = await parentApi.sendMenu(buildMenu({ sentAt: clock.now() }));
  await findTile('Toast');
  clock.setPaused(true);

  await parentApi.cancelMenu(menu.id);

  expect(await screen.findByText('Menu put away')).toBeOnTheScreen();
  clock.advanceTime(4000);
  expect(await screen.findByText('No menu yet')).toBeOnTheScreen();
});

test('picks survive a restart', async () => {
  const { tablet } = await renderTablet({ sentMenu: DINNER });
  await fireEvent.press(await findTile('Peas'));

  await renderApp(tablet);

  expect(await findTile('Peas')).toBeChecked();
});

test('Done shows Sent, then the picks under You chose', async () => {
  const { clock } = await renderTablet({ sentMenu: DINNER });
  clock.setPaused(true);

  await chooseToast();

  expect(await screen.findByText('Sent to your grown-up')).toBeOnTheScreen();
  clock.advanceTime(4000);
  expect(await screen.findByText('You chose')).toBeOnTheScreen();
  expect(screen.getByText('Toast')).toBeOnTheScreen();
});

test('You chose ends after an hour', async () => {
  const { clock } = await renderTablet({ sentMenu: DINNER, chosenFoodIds: ['toast'] });

  clock.advanceTime(60 * 60_000);

  await screen.findByText('Your menu will show here.');
  expect(screen.queryByText('Toast')).not.toBeOnTheScreen();
});

test('the cloud icon shows from an offline Done until delivery', async () => {
  const { tablet } = await renderTablet({ sentMenu: DINNER });
  tablet.services.network.setOffline(true);
  await chooseToast();
  await screen.findByLabelText('On its way');

  tablet.services.network.setOffline(false);

  await waitFor(() => expect(screen.queryByLabelText('On its way')).not.toBeOnTheScreen());
});

test('a Done that cannot be stored leaves the menu open with its picks', async () => {
  const { tablet } = await renderTablet({ sentMenu: DINNER });
  tablet.services.databases.setFailingOperations(['write']);

  await chooseToast();

  await waitFor(() => expect(tablet.services.logger.entries).toHaveLength(2));
  expect(await findTile('Toast')).toBeChecked();
});

test('a Done that cannot be stored asks the child to show a grown-up', async () => {
  const { tablet } = await renderTablet({ sentMenu: DINNER });
  tablet.services.databases.setFailingOperations(['write']);

  await chooseToast();

  expect(await screen.findByText('Not sent. Show your grown-up.')).toBeOnTheScreen();
});

test('a Not now that cannot be stored returns to the menu', async () => {
  const { tablet } = await renderTablet({ sentMenu: DINNER });
  tablet.services.databases.setFailingOperations(['write']);
  await fireEvent.press(screen.getByRole('button', { name: 'Not now' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Not now' }));

  expect(await findTile('Toast')).toBeOnTheScreen();
});

test('an unpaired tablet shows Join with no Back', async () => {
  const { parentApi } = await renderTablet({ sentMenu: DINNER });
  const [tabletId] = await parentApi.getDeviceIds('child');

  await parentApi.revokeDevice(tabletId);

  await screen.findByText('Type your family code');
  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
});
