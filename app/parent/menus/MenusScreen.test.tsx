import { fireEvent, screen } from '@testing-library/react-native';
import { DINNER } from '../../../test/meals';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { createTestFamily } from '../../../test/testFamily';
import { getSavedMenus } from './savedMenus';
import { sendMenu } from './sendMenu';

async function openMenusTab(phone) {
  await renderApp(phone);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Menus' }));
}

async function openDinnerActions(setup = {}) {
  const { phone } = await createTestFamily({ savedMenus: [DINNER], ...setup });
  await openMenusTab(phone);
  await pressButton(/^Dinner.*3 foods/);
}

test('Duplicate lists a numbered copy', async () => {
  await openDinnerActions();

  await pressButton('Duplicate');

  expect(await screen.findByRole('button', { name: 'Send Dinner 2' })).toBeOnTheScreen();
});

test('Undo brings a deleted menu back', async () => {
  await openDinnerActions();
  await pressButton('Delete');
  await screen.findByRole('heading', { name: 'No saved menus yet' });

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Send Dinner' })).toBeOnTheScreen();
});

test('Send for tomorrow asks first while the child is choosing', async () => {
  await openDinnerActions({ sentMenu: DINNER });

  await pressButton('Send for tomorrow');

  expect(await screen.findByRole('heading', { name: 'Replace the menu?' })).toBeOnTheScreen();
});

test('sending the current menu again says that it is already sent', async () => {
  const { phone, parent } = await createTestFamily({ savedMenus: [DINNER] });
  await sendMenu(parent, getSavedMenus(parent.store)[0], 'today');
  await openMenusTab(phone);

  await pressButton('Send Dinner');

  expect(await screen.findByText('You already sent this menu.')).toBeOnTheScreen();
});
