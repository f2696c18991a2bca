import { screen } from '@testing-library/react-native';
import { listFruitIds, renderKitchen } from '../../../test/kitchenActions';
import { enterText, pressButton, pressControl } from '../../../test/screenActions';

async function renderFilledForm(setup) {
  const { phone } = await renderKitchen(setup);
  await pressButton('Custom food');
  await enterText('Name', 'Kugel');
  return phone.services;
}

async function renderToastForm(setup = { foods: ['toast'] }) {
  await renderKitchen(setup);
  await pressButton('Toast');
  await pressButton(/Edit food/);
}

describe('a custom food', () => {
  test('is added to the kitchen with its tags', async () => {
    await renderFilledForm();
    await pressControl('checkbox', /^Chewy/);
    await pressControl('checkbox', 'Sweet');

    await pressButton('Add to kitchen');

    await pressButton('Kugel');
    expect(await screen.findByText('Chewy, Sweet')).toBeOnTheScreen();
  });

  test('needs a name', async () => {
    await renderFilledForm();
    await enterText('Name', '  ');

    await pressButton('Add to kitchen');

    expect(await screen.findByRole('alert')).toHaveTextContent('Type a name for this food.');
  });

  test('keeps its form through Subscription when it is food 21', async () => {
    await renderFilledForm({ foods: listFruitIds(20) });

    await pressButton('Add to kitchen');
    await screen.findByRole('heading', { name: 'See the whole picture' });
    await pressButton('Close');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Kugel');
  });

  test('keeps its form when the save fails', async () => {
    const { databases } = await renderFilledForm();
    databases.setFailingOperations(['write']);

    await pressButton('Add to kitchen');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kugel');
  });

  test('is not discarded by Back without a question', async () => {
    await renderFilledForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kugel');
  });
});

describe('the picture', () => {
  test.each([
    ['a denied permission', { status: 'denied' }, /isn’t allowed to use the camera/],
    ['a missing camera', { status: 'unavailable' }, /can’t open the camera/],
    ['an invalid image', { status: 'picked', bytes: new Uint8Array(9) }, /can’t be read/],
    ['an oversized image', { status: 'picked', bytes: new Uint8Array(6e6) }, /too large/],
  ])('%s is explained, and the form keeps its contents', async (_title, result, expected) => {
    const { photoPicker } = await renderFilledForm();
    photoPicker.enqueueResult(result);

    await pressButton('Camera');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kugel');
  });

  test('can come from the library without any permission', async () => {
    const { photoPicker } = await renderFilledForm();

    await pressButton('Library');
    await pressButton('Pancakes');

    expect(await screen.findByLabelText('Picture: from the library')).toBeOnTheScreen();
    expect(photoPicker.requestedSources).toEqual([]);
  });

  test('of a library food can go back to the original', async () => {
    await renderToastForm({ foods: [{ id: 'toast', image: { type: 'initials' } }] });

    await pressButton('Use the original picture');

    expect(await screen.findByLabelText('Picture: from the library')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('gives a library food the parent’s name and serving note', async () => {
    await renderToastForm();
    await enterText('Name', 'Triangles');
    await enterText('Brand and how to serve', 'No crusts');

    await pressButton('Save');

    await pressButton('Triangles');
    expect(await screen.findByText('No crusts')).toBeOnTheScreen();
  });

  test('names the saved menus that will show the change', async () => {
    const sections = [{ name: 'Main', foodIds: ['toast'] }];
    await renderToastForm({
      savedMenus: ['Dinner', 'Lunch'].map((title) => ({ title, sections })),
    });

    expect(await screen.findByText(/Changes also show in “Dinner”, “Lunch”/)).toBeOnTheScreen();
  });
});
