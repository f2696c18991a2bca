import { screen } from '@testing-library/react-native';
import { listFruitIds, renderKitchen } from '../../../test/kitchenActions';
import { enterText, pressButton, pressControl } from '../../../test/screenActions';

async function renderLibrary(setup) {
  await renderKitchen(setup);
  await pressButton('Add from library');
}

test('only the foods that are in the kitchen are checked', async () => {
  await renderLibrary({ foods: ['toast'] });

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent('Toast');
});

test('a tapped food appears in the kitchen', async () => {
  await renderLibrary();

  await pressControl('checkbox', 'Toast');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Toast' })).toBeOnTheScreen();
});

test('tapping a checked food removes it from the kitchen', async () => {
  await renderLibrary({ foods: ['toast'] });

  await pressControl('checkbox', 'Toast');

  expect(await screen.findByText('0/20')).toBeOnTheScreen();
});

test('a category lists only its own foods', async () => {
  await renderLibrary();

  await pressControl('radio', 'Drinks');

  expect(await screen.findByRole('checkbox', { name: 'Milk' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Toast' })).toBeNull();
});

test('text finds a food outside the selected category', async () => {
  await renderLibrary();
  await pressControl('radio', 'Drinks');

  await enterText('Search the library', 'broccoli');

  expect(await screen.findByRole('checkbox', { name: 'Broccoli' })).toBeOnTheScreen();
});

test('food 21 opens Subscription on the free tier', async () => {
  await renderLibrary({ foods: listFruitIds(20) });

  await pressControl('checkbox', 'Toast');

  expect(await screen.findByRole('heading', { name: 'See the whole picture' })).toBeOnTheScreen();
});

test('a subscriber adds food 21', async () => {
  await renderLibrary({ foods: listFruitIds(20), subscription: 'active' });

  await pressControl('checkbox', 'Toast');

  expect(await screen.findByText('21 foods')).toBeOnTheScreen();
});

test('a food created from a search is then reported as in the kitchen', async () => {
  await renderLibrary();
  await enterText('Search the library', 'kugel');
  await pressButton('Create “kugel”');

  await pressButton('Add to kitchen');

  expect(await screen.findByRole('heading', { name: 'It’s in your kitchen' })).toBeOnTheScreen();
});
