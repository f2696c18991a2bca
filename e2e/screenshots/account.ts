import { DAY_MS } from '../../app/time/durations';
import { signIn } from '../../test/server/families';
import {
  openSettingsRow,
  readFamilyCode,
  requestSignInEmail,
  tapRow,
} from '../fixtures/accountActions';
import type { BrowserDevice } from '../fixtures/BrowserDevice';
import { captureScreen } from '../fixtures/captureScreen';
import { getButton, getHeading } from '../fixtures/locators';
import { test } from '../fixtures/test';

const LONGEST_NICKNAME = 'Maximiliana Wilhelmina Octavia';
const sentMenu = { title: 'Tuesday dinner', sections: [{ name: 'Main', foodIds: ['toast'] }] };

async function captureText(device: BrowserDevice, expectedText: string, screenName: string) {
  await device.page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await captureScreen(device, screenName);
}

async function captureSheet(phone: BrowserDevice, rowTitle: string, screenName: string) {
  await tapRow(phone, rowTitle);
  await captureScreen(phone, screenName);
  await getButton(phone, 'Close').click();
}

test('welcome', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ stage: 'fresh' });
  await captureScreen(phone, 'welcome');
  await captureScreen(tablet, 'welcome-tablet');
  await phone.openLink('childmealmenu://sign-in#code=BCDFGHJK');
  await getButton(phone, 'Email me a sign-in link').click();
  await captureText(phone, 'Type one email address', 'welcome-errors');
  await phone.setOffline(true);
  await phone.page.getByLabel('Your email').fill('kim@example.com');
  await getButton(phone, 'Email me a sign-in link').click();
  await captureText(phone, 'Couldn’t send the link', 'welcome-offline');
});

test('sign-in', async ({ openDevice, server }) => {
  const phone = await openDevice('phone', { stage: 'fresh' });
  const { link } = await requestSignInEmail(phone, server, 'kim@example.com');
  await captureScreen(phone, 'check-email');
  await phone.openLink('childmealmenu://sign-in#code=BCDFGHJK');
  await captureText(phone, 'That link has expired', 'check-email-expired');
  await phone.openLink(link);
  await captureText(phone, 'Who is choosing?', 'child-profile');
});

test('pairing in the first run', async ({ openDevice, advanceClock }) => {
  const phone = await openDevice('phone', { stage: 'signedIn', setupStep: 'pairing' });
  await captureText(phone, 'Works for', 'pair-code');
  await advanceClock(16 * 60_000);
  await captureText(phone, 'The code has expired', 'pair-expired');
  await phone.setOffline(true);
  await getButton(phone, 'New code').click();
  await captureText(phone, 'Couldn’t get a code', 'pair-offline');
});

test('paired tablet', async ({ openDevice }) => {
  const phone = await openDevice('phone', { setupStep: 'pairing', sentMenu });
  await captureScreen(phone, 'paired');
  await captureSheet(phone, 'Unpair', 'paired-unpair');
  await captureSheet(phone, 'Pair a different tablet', 'paired-replace');
  await captureSheet(phone, 'Keep the tablet', 'paired-pinning');
});

test('plans', async ({ openDevice }) => {
  const phone = await openDevice('phone');
  await openSettingsRow(phone, 'Free plan');
  await captureText(phone, '$39.99', 'plans');
  await phone.evaluateServices(({ billing }) => billing.setPurchaseOutcome('failed'));
  await tapRow(phone, 'Start 14-day');
  await captureText(phone, 'didn’t go through', 'plans-failed');
  await phone.evaluateServices(({ billing }) => billing.setPurchaseOutcome('pending'));
  await tapRow(phone, 'Start 14-day');
  await captureText(phone, 'Waiting for approval', 'plans-pending');
  await phone.evaluateServices(({ billing }) => billing.setStatus('trial'));
  await captureText(phone, 'Everything is included', 'plans-subscribed');
});

test('plans with a slow store', async ({ openDevice, advanceClock }) => {
  const phone = await openDevice('phone', { subscription: 'expired' });
  await phone.evaluateServices(({ billing }) => billing.setConnection('unresponsive'));
  await openSettingsRow(phone, 'Free plan');
  await captureText(phone, 'Getting the prices', 'plans-loading');
  await advanceClock(15_000);
  await captureText(phone, 'Plans aren’t available', 'plans-unavailable');
  await phone.evaluateServices(({ billing }) => billing.setConnection('reachable'));
  await getButton(phone, 'Try again').click();
  await getButton(phone, 'Subscribe').waitFor();
  await phone.evaluateServices(({ billing }) => billing.setConnection('unresponsive'));
  await getButton(phone, 'Subscribe').click();
  await captureScreen(phone, 'plans-purchasing');
});

test('locked features', async ({ openDevice, advanceClock }) => {
  const phone = await openDevice('phone', {
    subscription: 'trial',
    sentMenu,
    chosenFoodIds: ['toast'],
  });
  await captureText(phone, 'Free trial ends', 'trial-banner');
  await phone.page.getByRole('tab', { name: 'History' }).click();
  await phone.evaluateServices(({ billing }) => billing.setConnection('unreachable'));
  await advanceClock(15 * DAY_MS);
  await captureText(phone, 'Couldn’t check your subscription', 'locked-unchecked');
  await phone.evaluateServices(({ billing }) => billing.setConnection('reachable'));
  await captureText(phone, 'See plans', 'locked-expired');
});

test('settings', async ({ openDevice, server }) => {
  const phone = await openDevice('phone', {
    subscription: 'trial',
    sentMenu,
    chosenFoodIds: ['toast'],
  });
  await signIn(server, 'parent@example.com');
  await phone.setPushPermission('denied');
  await getButton(phone, 'Settings').click();
  await captureText(phone, 'Remove', 'settings');
  await phone.page.getByRole('link', { name: 'Privacy' }).evaluate((link) => link.scrollIntoView());
  await captureScreen(phone, 'settings-end');
  await captureSheet(phone, 'Nickname', 'settings-nickname');
  await captureSheet(phone, 'Delete all history', 'settings-delete-history');
  await captureSheet(phone, 'Remove', 'settings-remove-phone');
  await captureSheet(phone, 'What is stored where', 'settings-storage');
});

test('leaving the account', async ({ openDevice }) => {
  const phone = await openDevice('phone', { sentMenu, chosenFoodIds: ['toast'] });
  await phone.setOffline(true);
  await getButton(phone, 'Settings').click();
  await phone.page.getByRole('switch').click();
  await captureSheet(phone, 'Sign out', 'settings-sign-out');
  await phone.setOffline(false);
  await tapRow(phone, 'Delete account');
  await captureScreen(phone, 'delete-account');
  await tapRow(phone, 'Delete my account');
  await captureScreen(phone, 'delete-account-confirm');
  await tapRow(phone, 'Delete and erase');
  await captureText(phone, 'Your account was deleted', 'delete-account-done');
});

test('account deleted on another phone', async ({ openDevice, server }) => {
  const phone = await openDevice('phone', { stage: 'signedIn' });
  const otherPhone = await signIn(server, 'parent@example.com');
  await otherPhone.write('DELETE', '/family');
  await captureText(phone, 'This phone was signed out', 'welcome-revoked');
});

test('first run with large text', async ({ openDevice, server }) => {
  const phone = await openDevice('phone', { stage: 'fresh' });
  await phone.setTextSizePercent(200);
  await captureScreen(phone, 'large-welcome');
  const { link } = await requestSignInEmail(phone, server, 'maximiliana.wilhelmina@example.com');
  await captureScreen(phone, 'large-check-email');
  await phone.openLink(link);
  await phone.page.getByLabel('Name or nickname').fill(LONGEST_NICKNAME);
  await getButton(phone, 'Continue').click();
  await readFamilyCode(phone);
  await captureScreen(phone, 'large-pair-code');
});

test('settings with large text', async ({ openDevice }) => {
  const phone = await openDevice('phone', { nickname: LONGEST_NICKNAME });
  await phone.setTextSizePercent(200);
  await getButton(phone, 'Settings').click();
  await captureScreen(phone, 'large-settings');
  await captureSheet(phone, 'Sign out', 'large-sign-out');
  await tapRow(phone, 'Free plan');
  await getHeading(phone, 'See the whole picture').waitFor();
  await phone.page.getByRole('radio', { name: /Monthly/ }).click();
  await captureScreen(phone, 'large-plans');
});
