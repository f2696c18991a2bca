import { fireEvent, screen } from '@testing-library/react-native';
import { loadRuntimeState } from '../../../dev/demo/headlessSession';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { createTestDevice } from '../../../test/testDevice';
import { createTestFamily } from '../../../test/testFamily';
import { DEVICE_ID } from '../../session/installation';
import { requestSignIn, verifySignIn } from '../../session/signIn';
import { MINUTE_MS } from '../../time/durations';
import { removeDevice } from '../pairing/removeDevice';

const EMAIL = 'parent@example.com';

async function submitEmail(text) {
  await fireEvent.changeText(await screen.findByLabelText('Your email'), text);
  await pressButton('Email me a sign-in link');
}

async function createPhoneAwaitingCode() {
  const family = await createTestFamily({ stage: 'fresh' });
  const { installation } = await loadRuntimeState(family.phone.runtime, 'onboarding');
  await requestSignIn(installation, EMAIL);
  return { ...family, ...family.server.mailer.getLastMessage(EMAIL) };
}

test('an incomplete address gets an error beside the field', async () => {
  await renderApp(createTestDevice());

  await submitEmail('kim@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Type one email address/);
});

test('an offline phone says that the link was not sent', async () => {
  await renderApp(createTestDevice());

  await submitEmail(EMAIL);

  expect(await screen.findByRole('alert')).toHaveTextContent('Couldn’t send the link, try again');
});

test('an address is trimmed and lower-cased', async () => {
  const { phone } = await createTestFamily({ stage: 'fresh' });
  await renderApp(phone);

  await submitEmail(' Kim@Example.com ');

  expect(await screen.findByText(/we sent to kim@example\.com,/)).toBeOnTheScreen();
});

test('Change address returns to Welcome with the address filled in', async () => {
  const { phone } = await createPhoneAwaitingCode();
  await renderApp(phone);

  await pressButton('Change address');

  expect(await screen.findByLabelText('Your email')).toHaveDisplayValue(EMAIL);
});

test('Send a new email sends a second email', async () => {
  const { phone, server } = await createPhoneAwaitingCode();
  await renderApp(phone);

  await pressButton('Send a new email');

  await screen.findByText('We sent a new email.');
  expect(server.mailer.messages).toHaveLength(2);
});

test('a wrong code gets an error beside the field', async () => {
  const { phone } = await createPhoneAwaitingCode();
  await renderApp(phone);

  await fireEvent.changeText(await screen.findByLabelText('Sign-in code'), 'AAAAAAAA');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong or has expired/);
});

test('a link pasted into the code field signs in', async () => {
  const { phone, link } = await createPhoneAwaitingCode();
  await renderApp(phone);

  await fireEvent.changeText(await screen.findByLabelText('Sign-in code'), ` ${link}\n`);

  expect(await screen.findByRole('heading', { name: 'Who is choosing?' })).toBeOnTheScreen();
});

test('a link that launches the app signs in', async () => {
  const { phone, code } = await createPhoneAwaitingCode();
  phone.services.links.setInitialUrl(`childmealmenu://sign-in#code=${code}`);

  await renderApp(phone);

  expect(await screen.findByRole('heading', { name: 'Who is choosing?' })).toBeOnTheScreen();
});

test('a link older than 15 minutes is reported as expired', async () => {
  const { clock, phone, link } = await createPhoneAwaitingCode();
  clock.advanceTime(16 * MINUTE_MS);
  phone.services.links.setInitialUrl(link);

  await renderApp(phone);

  expect(await screen.findByRole('alert')).toHaveTextContent(/That link has expired/);
});

test('a link opened on a device that requested none is explained on Welcome', async () => {
  const { clock, server, link } = await createPhoneAwaitingCode();
  const otherPhone = createTestDevice({ server, clock });
  otherPhone.services.links.setInitialUrl(link);

  await renderApp(otherPhone);

  expect(await screen.findByText('That link doesn’t work on this device')).toBeOnTheScreen();
});

test('a phone that was removed after a lost response signs in with a new email', async () => {
  const { clock, server, parent } = await createTestFamily({ stage: 'signedIn' });
  const phone = createTestDevice({ server, clock });
  const { installation } = await loadRuntimeState(phone.runtime, 'onboarding');
  const verifyLastCode = () => verifySignIn(installation, server.mailer.getLastMessage(EMAIL).code);
  await requestSignIn(installation, EMAIL);
  phone.services.network.addFault({ effect: 'dropResponse', requestCount: 1 });
  await expect(verifyLastCode()).rejects.toThrow('no valid response');
  await removeDevice(parent, installation.store.getValue(DEVICE_ID));

  expect(await verifyLastCode()).toBe('restarted');
  expect(await verifyLastCode()).toBe('signedIn');
});

test('a blank nickname gets an error beside the field', async () => {
  const { phone, link } = await createPhoneAwaitingCode();
  phone.services.links.setInitialUrl(link);
  await renderApp(phone);

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Type a name or nickname.');
});

test('after Pair later, a restart continues at the starting foods', async () => {
  const { phone } = await createTestFamily({ stage: 'signedIn', setupStep: 'pairing' });
  await renderApp(phone);
  await pressButton('Pair later');
  await screen.findByRole('heading', { name: 'Fill your kitchen' });

  await renderApp(phone);

  expect(await screen.findByRole('heading', { name: 'Fill your kitchen' })).toBeOnTheScreen();
});
