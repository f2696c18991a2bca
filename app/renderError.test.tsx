import { screen } from '@testing-library/react-native';
import { TestPager } from '../test/adapters/TestPager';
import { DINNER } from '../test/meals';
import { renderApp } from '../test/renderApp';
import { pressButton } from '../test/screenActions';
import { createTestFamily } from '../test/testFamily';
import { buildMenuContent } from '../dev/demo/seedKitchen';
import { startLocalSelection } from './parent/localSelection/localSelection';

/** Each device has a menu open, and the menu's Pager throws. */
async function renderFailingMenu(deviceName) {
  // React prints every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const family = await createTestFamily({ sentMenu: DINNER });
  await startLocalSelection(
    family.parent,
    buildMenuContent({ ...DINNER, title: 'Snack' }),
    'today',
  );
  const Pager = jest.fn(() => {
    throw new Error('Injected render failure');
  });
  family[deviceName].services.Pager = Pager;
  await renderApp(family[deviceName]);
  await screen.findByRole('button', { name: 'Try again' });
  return Pager;
}

describe.each(['phone', 'tablet'])('after a render error on the %s', (deviceName) => {
  test('the recovery screen shows no technical text', async () => {
    await renderFailingMenu(deviceName);

    expect(screen.getByText('This didn’t open')).toBeOnTheScreen();
    expect(screen.queryByText(/failure|error/i)).not.toBeOnTheScreen();
  });

  test('Try again returns to the menu', async () => {
    const Pager = await renderFailingMenu(deviceName);
    Pager.mockImplementation(TestPager);

    await pressButton('Try again');

    expect(await screen.findByRole('checkbox', { name: 'Toast' })).toBeOnTheScreen();
  });
});
