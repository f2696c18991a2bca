import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { addCleanup } from '../../../test/cleanup';
import { DINNER } from '../../../test/meals';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { createTestFamily } from '../../../test/testFamily';

async function renderLocalSelection() {
  const { phone } = await createTestFamily({ sentMenu: DINNER });
  await renderApp(phone);
  await pressButton('Choose on this phone');
  return { phone, exitButton: await screen.findByRole('button', { name: 'Hold to leave' }) };
}

async function performExitAction() {
  await fireEvent(screen.getByRole('button', { name: 'Hold to leave' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'exit' },
  });
}

test('the accessibility action leaves the menu', async () => {
  await renderLocalSelection();

  await performExitAction();

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a tap on an alert does not leave the menu', async () => {
  const { phone, exitButton } = await renderLocalSelection();

  await act(() => phone.services.push.openAlert());

  expect(exitButton).toBeOnTheScreen();
});

test('Back on Android is consumed', async () => {
  const { phone } = await renderLocalSelection();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  addCleanup(() => platform.restore());
  await renderApp(phone);
  await screen.findByRole('button', { name: 'Hold to leave' });

  const results = addListener.mock.calls.map(([, handleBack]) => handleBack());

  expect(results).toEqual([true]);
});

test('Choose again reopens a meal that was chosen on the phone on the phone', async () => {
  await renderLocalSelection();
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Toast' }));
  await pressButton('Done');
  await screen.findByRole('heading', { name: 'Show your grown-up' });
  await performExitAction();

  await pressButton('Choose again');

  await screen.findByRole('button', { name: 'Hold to leave' });
  expect(screen.getByRole('checkbox', { name: 'Toast' })).toBeChecked();
});
