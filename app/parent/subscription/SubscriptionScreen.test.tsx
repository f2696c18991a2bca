import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { createTestFamily } from '../../../test/testFamily';

async function openPlans({ subscription = 'none', connection = 'reachable' } = {}) {
  const { phone } = await createTestFamily({ stage: 'signedIn', subscription });
  phone.services.billing.setConnection(connection);
  await renderApp(phone);
  await pressButton('Settings');
  await pressButton(/^Free plan/);
  return phone.services;
}

test('a parent whose trial has ended is offered no second trial', async () => {
  await openPlans({ subscription: 'expired' });

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText(/days free/)).toBeNull();
});

test('the selected plan is the one that is purchased', async () => {
  await openPlans({ subscription: 'expired' });
  await fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  await pressButton('Subscribe');

  expect(await screen.findByRole('button', { name: /^Monthly plan/ })).toBeOnTheScreen();
});

test('Try again loads the plans after the store was unreachable', async () => {
  const { billing } = await openPlans({ connection: 'unreachable' });
  await screen.findByText('Plans aren’t available right now');
  billing.setConnection('reachable');

  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: /Annual.*\$39\.99/ })).toBeChecked();
});

test('a failed purchase is shown', async () => {
  const { billing } = await openPlans();
  billing.setPurchaseOutcome('failed');

  await pressButton('Start 14-day free trial');

  expect(await screen.findByText('The purchase didn’t go through')).toBeOnTheScreen();
});

test('a pending purchase starts the plan when the store confirms it', async () => {
  const { billing } = await openPlans();
  billing.setPurchaseOutcome('pending');
  await pressButton('Start 14-day free trial');
  await screen.findByText('Waiting for approval or payment');

  await billing.setStatus('trial');

  expect(await screen.findByRole('heading', { name: 'Everything is included' })).toBeOnTheScreen();
});

test('purchasing a plan that the store account already owns restores it', async () => {
  const { billing } = await openPlans();
  await screen.findByRole('radio', { name: /Annual/ });
  await billing.addRestorablePurchase();

  await pressButton('Start 14-day free trial');

  expect(await screen.findByText('Your subscription is restored.')).toBeOnTheScreen();
});

test('Restore with no purchase says that there is nothing to restore', async () => {
  await openPlans();

  await pressButton('Restore');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('Restore with an unreachable store is shown as failed', async () => {
  await openPlans({ connection: 'unreachable' });

  await pressButton('Restore');

  expect(await screen.findByText('Couldn’t restore')).toBeOnTheScreen();
});

test('Terms opens the server’s page', async () => {
  const { links, transport } = await openPlans();
  await screen.findByRole('radio', { name: /Annual/ });

  await fireEvent.press(screen.getByRole('link', { name: 'Terms' }));

  expect(links.openedUrls).toEqual([`${transport.serverUrl}/terms`]);
});
