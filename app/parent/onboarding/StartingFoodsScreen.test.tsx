import { screen } from '@testing-library/react-native';
import { listFruitIds } from '../../../test/kitchenActions';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/screenActions';
import { createTestFamily } from '../../../test/testFamily';

async function renderStartingFoods(foods = []) {
  const { phone } = await createTestFamily({ setupStep: 'startingFoods', foods });
  await renderApp(phone);
}

test('the picked foods are in the kitchen after Continue', async () => {
  await renderStartingFoods();
  await pressControl('checkbox', 'Chicken nuggets');
  await pressControl('checkbox', 'Plain pasta');

  await pressButton('Continue');

  await pressControl('tab', 'Kitchen');
  expect(await screen.findByRole('button', { name: 'Chicken nuggets' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plain pasta' })).toBeOnTheScreen();
});

test('skipping opens Home', async () => {
  await renderStartingFoods();

  await pressButton('Skip for now');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('food 21 opens Subscription', async () => {
  await renderStartingFoods(listFruitIds(20));

  await pressControl('checkbox', 'Chicken nuggets');

  expect(await screen.findByRole('heading', { name: 'See the whole picture' })).toBeOnTheScreen();
});
