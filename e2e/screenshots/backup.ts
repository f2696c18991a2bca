import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_FAMILY } from '../../dev/demo/demoFamily';
import { openSettingsRow } from '../fixtures/accountActions';
import type { BrowserDevice } from '../fixtures/BrowserDevice';
import { captureScreen } from '../fixtures/captureScreen';
import { getButton } from '../fixtures/locators';
import { test } from '../fixtures/test';

const BACKUP_BYTES = readFileSync(join(__dirname, '../../test/fixtures/backup-format-1.zip'));

async function pickBackup(phone: BrowserDevice, bytes: Uint8Array) {
  await phone.enqueueDocument(bytes);
  await getButton(phone, 'Restore').tap();
}

test('subscriber', async ({ openDevice }) => {
  const phone = await openDevice('phone', DEMO_FAMILY);
  await openSettingsRow(phone, 'Backup');
  await captureScreen(phone, 'subscriber');

  await phone.setTextSizePercent(200);
  await getButton(phone, 'Save a backup').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'large-text');
});

test('saving', async ({ openDevice }) => {
  const phone = await openDevice('phone', { ...DEMO_FAMILY, subscription: 'none' });
  await openSettingsRow(phone, 'Backup');
  await phone.evaluateServices(({ shareSheet }) => shareSheet.enqueueResult('failed'));
  await getButton(phone, 'Save a backup').tap();
  await phone.page.getByText('Couldn’t save the backup').waitFor();
  await captureScreen(phone, 'save-failed');

  await phone.evaluateServices(({ shareSheet }) => {
    shareSheet.shareFile = () => new Promise(() => {});
  });
  await getButton(phone, 'Save a backup').tap();
  await phone.page.getByText('Saving… 100%').waitFor();
  await captureScreen(phone, 'saving');
});

test('restoring', async ({ openDevice }) => {
  const phone = await openDevice('phone', { nickname: 'Sammy', subscription: 'active' });
  await openSettingsRow(phone, 'Backup');
  await captureScreen(phone, 'new-phone');

  await pickBackup(phone, BACKUP_BYTES.subarray(0, 500));
  await phone.page.getByText(/^This file is incomplete/).waitFor();
  await captureScreen(phone, 'restore-failed');

  await pickBackup(phone, BACKUP_BYTES);
  await getButton(phone, 'Yes, restore').waitFor();
  await captureScreen(phone, 'other-nickname');

  await getButton(phone, 'Yes, restore').tap();
  await phone.page.getByText(/^Added 2 plates/).waitFor();
  await captureScreen(phone, 'restored');
});
