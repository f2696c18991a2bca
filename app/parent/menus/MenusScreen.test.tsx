import { fireEvent, screen } from '@testing-library/react-native';
import { DINNER } from '../../../test/meals';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createTestFamily } from '../../../test/testFamily';

async function openDinnerActions(setup = {}) {
  const { phone } = await createTestFamily({ savedMenus: [DINNER], ...setup });
  await renderApp(phone);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Menus' }));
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
