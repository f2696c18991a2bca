import { screen, waitFor } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import { createBackedUpFamily, PHOTOS } from '../../../test/backups';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { createTestFamily } from '../../../test/testFamily';

const SETUP = {
  stage: 'signedIn',
  foods: [{ id: 'toast', image: PHOTOS[0] }, 'milk'],
  plates: [{ mealDate: '2027-01-11', chosenFoodIds: ['toast'] }],
};

async function openBackupScreen(phone) {
  await renderApp(phone);
  await pressButton('Settings');
  await pressButton(/^Backup/);
}

async function pickBackup(phone, bytes) {
  await openBackupScreen(phone);
  phone.services.documentPicker.enqueueDocument(bytes);
  await pressButton('Restore');
}

async function pickOtherChildBackup() {
  const { backupBytes } = await createBackedUpFamily({ ...SETUP, nickname: 'Alex' });
  const { phone } = await createTestFamily({ stage: 'signedIn' });
  await pickBackup(phone, backupBytes);
  await screen.findByText(/^This backup was saved for Alex/);
}

test('the free tier shares a dated backup', async () => {
  const { phone } = await createTestFamily(SETUP);
  await openBackupScreen(phone);

  await pressButton('Save a backup');

  await waitFor(() =>
    expect(phone.services.shareSheet.sharedFiles).toMatchObject([
      { name: 'Child-Meal-Menu-backup-2027-01-12.zip', mimeType: 'application/zip' },
    ]),
  );
});

test('an empty phone cannot save a backup', async () => {
  const { phone } = await createTestFamily({ stage: 'signedIn' });

  await openBackupScreen(phone);

  expect(await screen.findByRole('button', { name: 'Save a backup' })).toBeDisabled();
});

test('a failed save is shown', async () => {
  const { phone } = await createTestFamily(SETUP);
  await openBackupScreen(phone);
  phone.services.shareSheet.enqueueResult('failed');

  await pressButton('Save a backup');

  expect(await screen.findByText('Couldn’t save the backup')).toBeOnTheScreen();
});

test('a restore says what it added', async () => {
  const { newPhone, backupBytes } = await createBackedUpFamily(SETUP);

  await pickBackup(newPhone, backupBytes);

  expect(await screen.findByText('Added 1 plate, 2 foods and 1 photo.')).toBeOnTheScreen();
});

test('a restore deletes its copy of the picked file', async () => {
  const { newPhone, parent, backupBytes } = await createBackedUpFamily(SETUP);

  await pickBackup(newPhone, backupBytes);
  await screen.findByText('Restored');

  expect(
    await newPhone.services.files.listFiles(`family-${parent.familyId}/shared/restore`),
  ).toEqual([]);
});

test.each([
  ['a truncated file', (bytes) => bytes.slice(0, 500), /^This file is incomplete/],
  ['another app’s file', () => strToU8('%PDF-1.7'), /^This file isn’t a Child Meal Menu backup/],
  [
    'a newer format',
    () => zipSync({ 'child-meal-menu.json': strToU8('{"formatVersion":2}') }),
    /^This backup is from a newer version/,
  ],
])('%s gets a message that names the cause', async (_title, transformBytes, expectedMessage) => {
  const { newPhone, backupBytes } = await createBackedUpFamily(SETUP);

  await pickBackup(newPhone, transformBytes(backupBytes));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a backup with another nickname restores after a confirmation', async () => {
  await pickOtherChildBackup();

  await pressButton('Yes, restore');

  expect(await screen.findByText('Added 1 plate, 2 foods and 1 photo.')).toBeOnTheScreen();
});

test('declining a backup with another nickname adds nothing', async () => {
  await pickOtherChildBackup();

  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Restore' });
  expect(screen.getByText('Nothing to save yet')).toBeOnTheScreen();
});

test('a subscriber shares a CSV', async () => {
  const { phone } = await createTestFamily({ ...SETUP, subscription: 'active' });
  await openBackupScreen(phone);

  await pressButton('Export CSV');

  await waitFor(() =>
    expect(phone.services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]),
  );
});

test('on the free tier, the CSV leads to the plans', async () => {
  const { phone } = await createTestFamily(SETUP);
  await openBackupScreen(phone);

  await pressButton(/^Plates as a spreadsheet/);

  expect(await screen.findByRole('heading', { name: 'See the whole picture' })).toBeOnTheScreen();
});
