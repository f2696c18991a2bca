import { fireEvent, screen } from '@testing-library/react-native';
import { listFruitIds } from '../../../test/kitchenActions';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, pressControl } from '../../../test/screenActions';
import { createTestFamily } from '../../../test/testFamily';
import { setOutOfStock } from './updateKitchenFood';

async function renderPicker({ phone }) {
  await renderApp(phone);
  await pressButton('New menu');
  await pressButton('Add foods to Main');
}

test('a thirteenth food is not picked', async () => {
  await renderPicker(await createTestFamily({ foods: listFruitIds(13) }));

  for (const tile of await screen.findAllByRole('checkbox')) {
    await fireEvent.press(tile);
  }

  expect(await screen.findByText('A section holds up to 12 foods.')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(12);
});

test('after expiry the food added 21st cannot be picked', async () => {
  const foods = [...listFruitIds(20), 'almonds'];
  await renderPicker(await createTestFamily({ foods, subscription: 'expired' }));
  await enterText('Search your foods', 'almonds');

  await pressControl('checkbox', /Almonds.*Over the limit/);

  expect(await screen.findByText(/Only your first 20 foods/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Almonds/ })).not.toBeChecked();
});

test('a food that is out for now is marked', async () => {
  const family = await createTestFamily({ foods: ['toast'] });
  await setOutOfStock(family.parent.store, 'toast', true);

  await renderPicker(family);

  expect(await screen.findByRole('checkbox', { name: /Toast.*Out for now/ })).toBeOnTheScreen();
});

test('adding a custom food keeps the picks', async () => {
  await renderPicker(await createTestFamily({ foods: ['milk', 'toast'] }));
  await pressControl('checkbox', 'Toast');

  await pressButton('Custom food');
  await enterText('Name', 'Ziti');
  await pressButton('Add to kitchen');

  expect(await screen.findByRole('checkbox', { name: 'Toast' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Ziti' })).toBeOnTheScreen();
});

test('a food added from the library is picked', async () => {
  await renderPicker(await createTestFamily({ foods: ['milk'] }));
  await pressButton('Add from library');

  await pressControl('checkbox', 'Toast');
  await pressButton('Done');

  expect(await screen.findByLabelText('1 of 12 foods in this section')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Toast' })).toBeChecked();
});

test('a tap on an alert opens Home, which keeps the picks as a draft', async () => {
  const family = await createTestFamily({ foods: ['toast'] });
  await renderPicker(family);
  await pressControl('checkbox', 'Toast');

  family.phone.services.push.openAlert();

  expect(await screen.findByRole('heading', { name: 'Your draft' })).toBeOnTheScreen();
});
