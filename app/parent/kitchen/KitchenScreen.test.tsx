import { screen } from '@testing-library/react-native';
import { listFruitIds, renderKitchen } from '../../../test/kitchenActions';
import { enterText, pressButton, pressControl } from '../../../test/screenActions';

const savedMenus = ['Dinner', 'Lunchbox'].map((title) => ({
  title,
  sections: [{ name: 'Main', foodIds: ['toast', 'peas'] }],
}));

test('an empty kitchen says so', async () => {
  await renderKitchen();

  expect(await screen.findByRole('heading', { name: 'Your kitchen is empty' })).toBeOnTheScreen();
});

test.each([
  ['none', '12/20'],
  ['active', '12 foods'],
])('with subscription %s the counter reads %s', async (subscription, expected) => {
  await renderKitchen({ foods: listFruitIds(12), subscription });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('after expiry the food added 21st is shown as over the limit', async () => {
  await renderKitchen({ foods: [...listFruitIds(20), 'almonds'], subscription: 'expired' });

  await enterText('Search your foods', 'a');

  expect(await screen.findByRole('button', { name: /Over the limit/ })).toHaveTextContent(
    /Almonds/,
  );
});

test('a food that is out for now is marked on its tile', async () => {
  await renderKitchen({ foods: ['toast'] });
  await pressButton('Toast');

  await pressControl('switch', /Out for now/);
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: /Out for now/ })).toHaveTextContent(/Toast/);
});

test('a food is removed from its sheet without a swipe', async () => {
  await renderKitchen({ foods: ['toast', 'peas'] });
  await pressButton('Toast');

  await pressButton('Remove from kitchen');

  expect(await screen.findByText('Toast removed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Toast' })).toBeNull();
});

test('the warning before a removal names the saved menus that hold the food', async () => {
  await renderKitchen({ savedMenus });
  await pressButton('Toast');

  await pressButton('Remove from kitchen');

  expect(await screen.findByRole('heading', { name: 'Remove Toast?' })).toBeOnTheScreen();
  expect(screen.getByText('Dinner')).toBeOnTheScreen();
  expect(screen.getByText('Lunchbox')).toBeOnTheScreen();
});

test('a removal that cannot be saved is reported and keeps the food', async () => {
  const { phone } = await renderKitchen({ foods: ['toast'] });
  await pressButton('Toast');
  phone.services.databases.setFailingOperations(['write']);

  await pressButton('Remove from kitchen');

  expect(await screen.findByText(/couldn’t be removed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Toast' })).toBeOnTheScreen();
});

test('a search with no result in the kitchen continues in the library', async () => {
  await renderKitchen({ foods: ['toast'] });
  await enterText('Search your foods', 'fish fingers');

  await pressButton('Find it in the library');

  expect(await screen.findByRole('checkbox', { name: 'Fish sticks' })).toBeOnTheScreen();
});

test('a search with no result offers to create that food', async () => {
  await renderKitchen({ foods: ['toast'] });
  await enterText('Search your foods', ' kugel ');

  await pressButton('Create “kugel”');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Kugel');
});
