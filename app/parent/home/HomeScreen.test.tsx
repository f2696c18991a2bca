import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo } from 'react-native';
import { chooseFoods, syncClients } from '../../../dev/demo/setUpFamily';
import { DINNER, getOpenMenuTitle, sendTitledMenu } from '../../../test/meals';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { createTestFamily } from '../../../test/testFamily';
import { DAY_MS, HOUR_MS } from '../../time/durations';

const ANSWERED_SETUP = { sentMenu: DINNER, chosenFoodIds: ['toast'] };

async function renderHome(setup) {
  const family = await createTestFamily(setup);
  await renderApp(family.phone);
  await screen.findByRole('button', { name: 'Settings' });
  return family;
}

async function createFamilyWithLateChoice() {
  const family = await createTestFamily({ sentMenu: DINNER });
  family.tablet.services.network.setOffline(true);
  await chooseFoods(family.child, ['toast']);
  await sendTitledMenu(family.parent, 'Newer');
  await syncClients({ parent: family.parent, child: null });
  family.tablet.services.network.setOffline(false);
  await syncClients(family);
  return family;
}

test('a chosen food shows its serving note', async () => {
  await renderHome({ ...ANSWERED_SETUP, foods: [{ id: 'toast', servingNote: 'No crusts' }] });

  expect(screen.getByRole('checkbox', { name: /Toast.*No crusts/ })).toBeOnTheScreen();
});

test('a prepared food stays checked after a restart', async () => {
  const { phone } = await renderHome(ANSWERED_SETUP);
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Toast' }));
  await screen.findByRole('checkbox', { checked: true });

  await renderApp(phone);

  expect(await screen.findByRole('checkbox', { name: 'Toast' })).toBeChecked();
});

test('a status change is announced', async () => {
  const { child } = await renderHome({ nickname: 'Jo', sentMenu: DINNER });

  await chooseFoods(child, ['toast']);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Jo has chosen'),
  );
});

test('the notification prompt waits for the first Send', async () => {
  const { phone } = await renderHome({ savedMenus: [DINNER] });
  expect(phone.services.push.getPromptCount()).toBe(0);

  await pressButton('Send Dinner');

  await waitFor(() => expect(phone.services.push.getPromptCount()).toBe(1));
});

test('a Send that fails to reach the disk is reported', async () => {
  const { phone } = await renderHome({ savedMenus: [DINNER] });
  phone.services.databases.setFailingOperations(['write']);

  await pressButton('Send Dinner');

  expect(await screen.findByText('The menu wasn’t sent. Please try again.')).toBeOnTheScreen();
});

test('the current menu is not repeated under Send again', async () => {
  await renderHome({ savedMenus: [DINNER] });

  await pressButton('Send Dinner');

  await screen.findByRole('button', { name: 'Take back' });
  expect(screen.queryByRole('button', { name: 'Send Dinner' })).not.toBeOnTheScreen();
});

test('a recent menu that is sent again for tomorrow is titled for that day', async () => {
  const sentMenu = { ...DINNER, title: 'Tuesday dinner' };
  const { child } = await renderHome({ ...ANSWERED_SETUP, sentMenu });
  await pressButton(/^Tuesday dinner.*Recent/);

  await pressButton('Send for tomorrow');

  await waitFor(() => expect(getOpenMenuTitle(child)).toBe('Wednesday dinner'));
});

test('Send now delivers a stale Send', async () => {
  const { phone, parent, child, clock } = await createTestFamily({ savedMenus: [DINNER] });
  phone.services.network.setOffline(true);
  await sendTitledMenu(parent, 'Supper');
  clock.advanceTime(3 * HOUR_MS);
  phone.services.network.setOffline(false);
  await renderApp(phone);

  await pressButton('Send now');

  await waitFor(() => expect(getOpenMenuTitle(child)).toBe('Supper'));
});

test('a rejected Send is explained', async () => {
  const image = { type: 'photo', photoId: randomUUID() };
  await renderHome({ foods: [{ id: 'toast', image }], savedMenus: [DINNER] });

  await pressButton('Send Dinner');

  expect(await screen.findByText(/“Dinner” wasn’t sent. One of its photos/)).toBeOnTheScreen();
});

test('a late Choice stays after its meal date has passed', async () => {
  const { phone, clock } = await createFamilyWithLateChoice();
  clock.advanceTime(2 * DAY_MS);

  await renderApp(phone);

  expect(await screen.findByText('Chosen from the earlier menu')).toBeOnTheScreen();
});

test('Dismiss removes a late Choice', async () => {
  const { phone } = await createFamilyWithLateChoice();
  await renderApp(phone);

  await pressButton('Dismiss');

  await waitFor(() =>
    expect(screen.queryByText('Chosen from the earlier menu')).not.toBeOnTheScreen(),
  );
});

describe('when the only food of a menu ran out', () => {
  async function selectRanOutFood() {
    const sentMenu = { title: 'Snack', sections: [{ name: 'Main', foodIds: ['toast'] }] };
    await renderHome({ ...ANSWERED_SETUP, sentMenu });
    await pressButton('Ran out');
    await fireEvent.press(screen.getAllByRole('checkbox', { name: 'Toast' }).at(-1));
  }

  test('Ran out says that nothing is left', async () => {
    await selectRanOutFood();

    expect(screen.getByText('That leaves nothing to choose on this menu.')).toBeOnTheScreen();
  });

  test('New menu records that the food ran out', async () => {
    await selectRanOutFood();

    await fireEvent.press(screen.getAllByRole('button', { name: 'New menu' })[0]);
    await screen.findByLabelText('Menu name');
    await pressButton('Close');

    expect(await screen.findByText('What was chosen ran out')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose again' })).not.toBeOnTheScreen();
  });
});
