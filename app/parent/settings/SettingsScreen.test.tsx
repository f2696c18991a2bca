import { fireEvent, screen } from '@testing-library/react-native';
import { waitForState } from '../../../dev/demo/waitForState';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { addParentPhone, createTestFamily } from '../../../test/testFamily';

async function openSettings(phone) {
  await renderApp(phone);
  await pressButton('Settings');
}

async function saveNickname(text) {
  await pressButton(/^Nickname/);
  await fireEvent.changeText(await screen.findByLabelText('Name or nickname'), text);
  await pressButton('Save');
}

test('a nickname over 30 characters gets an error beside the field', async () => {
  const { phone } = await createTestFamily({ stage: 'signedIn' });
  await openSettings(phone);

  await saveNickname('a'.repeat(31));

  expect(await screen.findByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
});

test('a nickname that fails to save stays in its field', async () => {
  const { phone } = await createTestFamily({ stage: 'signedIn' });
  await openSettings(phone);
  phone.services.databases.setFailingOperations(['write']);

  await saveNickname('Zoë');

  await screen.findByText('Couldn’t save the nickname. Please try again.');
  expect(screen.getByLabelText('Name or nickname')).toHaveDisplayValue('Zoë');
});

test('Remove signs the other phone out', async () => {
  const family = await createTestFamily({ stage: 'signedIn' });
  const { phone: otherPhone } = await addParentPhone(family);
  await openSettings(family.phone);

  await pressButton('Remove iPhone');
  await pressButton('Remove');

  const session = await waitForState(otherPhone.runtime, (state) => state.session);
  expect(session).toEqual({ status: 'signedOut', reason: 'revoked' });
});

test('Notifications asks for a permission that is undetermined', async () => {
  const { phone } = await createTestFamily({ stage: 'signedIn' });
  await openSettings(phone);

  await pressButton(/^Notifications Off/);

  expect(await screen.findByRole('button', { name: /^Notifications On/ })).toBeOnTheScreen();
});

test('Notifications opens the system settings if the permission is denied', async () => {
  const { phone } = await createTestFamily({ stage: 'signedIn' });
  phone.services.push.setPermission('denied');
  await openSettings(phone);

  await pressButton(/^Notifications Off/);

  expect(phone.services.links.openedUrls).toEqual(['app-settings:']);
});

test('Manage subscription opens the store’s page', async () => {
  const { phone } = await createTestFamily({ stage: 'signedIn', subscription: 'active' });
  await openSettings(phone);

  await fireEvent.press(await screen.findByRole('link', { name: /^Manage subscription/ }));

  expect(phone.services.billing.getManagementPageCount()).toBe(1);
});
