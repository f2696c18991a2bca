import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';
import { signIn } from '../../test/server/families';
import { createTestFamily } from '../../test/testFamily';

async function renderJoinScreen() {
  const { server, clock, tablet, parent } = await createTestFamily({ stage: 'signedIn' });
  const parentApi = await signIn(server, parent.email);
  await renderApp(tablet);
  await fireEvent.press(await screen.findByRole('button', { name: 'This is my child’s tablet' }));
  await screen.findByText('Type your family code');
  return { clock, tablet, code: await parentApi.createPairCode() };
}

async function typeCode(code) {
  await screen.findByLabelText('Family code: empty');
  for (const character of code) {
    await fireEvent.press(screen.getByLabelText(character));
  }
}

async function typeFiveWrongCodes() {
  for (const code of ['BBBBBB', 'CCCCCC', 'DDDDDD', 'FFFFFF', 'GGGGGG']) {
    await typeCode(code);
  }
  await screen.findByText('Time for a short break');
}

test('the sixth character of a valid code pairs the tablet', async () => {
  const { code } = await renderJoinScreen();

  await typeCode(code);

  expect(await screen.findByText('No menu yet')).toBeOnTheScreen();
});

test('a key can be pressed twice in quick succession', async () => {
  await renderJoinScreen();

  await typeCode('KK');

  expect(screen.getByLabelText('Family code: K K')).toBeOnTheScreen();
});

test('Delete removes the last character', async () => {
  await renderJoinScreen();
  await typeCode('K7M');

  await pressButton('Delete');

  expect(screen.getByLabelText('Family code: K 7')).toBeOnTheScreen();
});

test('a wrong code is cleared with a calm message', async () => {
  await renderJoinScreen();

  await typeCode('BBBBBB');

  expect(await screen.findByText('Ask your grown-up for a new code')).toBeOnTheScreen();
  expect(screen.getByLabelText('Family code: empty')).toBeOnTheScreen();
});

test('a code typed offline is kept for Try again', async () => {
  const { tablet, code } = await renderJoinScreen();
  tablet.services.network.setOffline(true);
  await typeCode(code);
  await screen.findByText('Ask your grown-up to check Wi-Fi');
  tablet.services.network.setOffline(false);

  await pressButton('Try again');

  expect(await screen.findByText('No menu yet')).toBeOnTheScreen();
});

test('the lockout survives a restart', async () => {
  const { tablet } = await renderJoinScreen();
  await typeFiveWrongCodes();

  await renderApp(tablet);

  expect(await screen.findByText('Time for a short break')).toBeOnTheScreen();
});

test('the keypad returns 5 minutes after the lockout', async () => {
  const { clock } = await renderJoinScreen();
  await typeFiveWrongCodes();

  clock.advanceTime(5 * 60_000);

  expect(await screen.findByText('Type your family code')).toBeOnTheScreen();
});

test('Back returns to Welcome before the first pairing', async () => {
  await renderJoinScreen();

  await pressButton('Back');

  expect(await screen.findByText('This is my child’s tablet')).toBeOnTheScreen();
});
