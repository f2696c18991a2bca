import { fireEvent, screen } from '@testing-library/react-native';
import { waitForState } from '../../../dev/demo/waitForState';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { createTestFamily } from '../../../test/testFamily';
import { OPEN_MENU } from '../../child/childState';

const SUPPER = {
  title: 'Supper',
  sections: [
    { name: 'Main', foodIds: ['toast', 'peas'] },
    { name: 'Drink', foodIds: ['milk'] },
  ],
};

async function openSavedMenu(setup = {}) {
  const family = await createTestFamily({ savedMenus: [SUPPER], ...setup });
  await renderApp(family.phone);
  await pressButton(/^Supper.*3 foods/);
  await pressButton('Open and edit');
  return family;
}

async function openDraftWithToast() {
  const family = await createTestFamily({ foods: ['toast'] });
  await renderApp(family.phone);
  await pressButton('New menu');
  await pressButton('Add foods to Main');
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Toast' }));
  await pressButton('Done');
  return family;
}

/** Returns the menu that the tablet receives. */
async function sendToTablet({ child }) {
  await pressButton('Send to Sam');
  const { menu } = await waitForState(child.store, (reader) => reader.getValue(OPEN_MENU));
  return menu;
}

test('a draft survives a restart', async () => {
  const { phone } = await openDraftWithToast();

  await renderApp(phone);
  await pressButton('Edit draft');

  expect(await screen.findByRole('button', { name: 'Toast' })).toBeOnTheScreen();
});

test('Send clears the draft', async () => {
  await sendToTablet(await openDraftWithToast());

  await screen.findByRole('heading', { name: 'Sam is choosing' });
  expect(screen.queryByRole('button', { name: 'Edit draft' })).not.toBeOnTheScreen();
});

test('a menu saved without a name is named for its meal', async () => {
  await openDraftWithToast();

  await pressButton('Save menu');

  expect(await screen.findByText('Saved as “Dinner”')).toBeOnTheScreen();
});

test('a menu for tomorrow is still sent for tomorrow after Save menu', async () => {
  const family = await openDraftWithToast();
  await fireEvent.press(screen.getByRole('radio', { name: 'For tomorrow' }));

  await pressButton('Save menu');
  await screen.findByRole('button', { name: 'Saved' });

  expect(await sendToTablet(family)).toMatchObject({ mealDate: '2027-01-13' });
});

test('a raised pick limit reaches the tablet', async () => {
  const family = await openSavedMenu();

  await pressButton('Increase choices in Main');

  expect((await sendToTablet(family)).sections).toMatchObject([{ pickLimit: 2 }, { pickLimit: 1 }]);
});

test('a renamed section reaches the tablet trimmed', async () => {
  const family = await openSavedMenu();
  await pressButton('Edit section Main');

  await fireEvent.changeText(screen.getByLabelText('Section name'), ' Hot ');
  await pressButton('Done');

  expect((await sendToTablet(family)).sections).toMatchObject([{ name: 'Hot' }, { name: 'Drink' }]);
});

test('Move up reorders the sections', async () => {
  const family = await openSavedMenu();
  await pressButton('Edit section Drink');

  await pressButton('Move up');

  expect((await sendToTablet(family)).sections).toMatchObject([
    { name: 'Drink' },
    { name: 'Main' },
  ]);
});

test('Move earlier reorders the foods', async () => {
  const family = await openSavedMenu();
  await pressButton('Peas');

  await pressButton('Move earlier');

  const { sections } = await sendToTablet(family);
  expect(sections[0].foods).toMatchObject([{ id: 'peas' }, { id: 'toast' }]);
});

test('Undo brings a removed section back with its foods', async () => {
  await openSavedMenu();
  await pressButton('Edit section Drink');
  await pressButton('Remove section');
  expect(screen.queryByRole('button', { name: 'Milk' })).not.toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Milk' })).toBeOnTheScreen();
});

test('a title over the limit shows its error', async () => {
  await openSavedMenu();

  await fireEvent.changeText(screen.getByLabelText('Menu name'), 'a'.repeat(41));

  expect(screen.getByRole('alert')).toHaveTextContent('Use 40 characters or fewer.');
});

test.each([
  ['Save changes', 'Send Tea'],
  ['Discard changes', 'Send Supper'],
])('closing a renamed menu with %s leaves %s on Home', async (answer, expectedButton) => {
  await openSavedMenu();
  await fireEvent.changeText(screen.getByLabelText('Menu name'), 'Tea');

  await pressButton('Close');
  await pressButton(answer);

  expect(await screen.findByRole('button', { name: expectedButton })).toBeOnTheScreen();
});

test('Send asks first while the child is choosing', async () => {
  await openSavedMenu({ sentMenu: { ...SUPPER, title: 'Snack' } });

  await pressButton('Send to Sam');

  expect(await screen.findByRole('heading', { name: 'Replace the menu?' })).toBeOnTheScreen();
});

test('Done in the preview writes no plate', async () => {
  const { phone } = await openSavedMenu();
  await pressButton('Preview');
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Toast' }));

  await pressButton('Done');
  await screen.findByRole('heading', { name: 'This was a preview' });

  await renderApp(phone);
  expect(await screen.findByRole('heading', { name: 'No menu yet' })).toBeOnTheScreen();
});
