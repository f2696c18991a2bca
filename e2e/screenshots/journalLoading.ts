import { DEMO_FAMILY } from '../../dev/demo/demoFamily';
import type { FakeServices } from '../../dev/fakes/fakeServices';
import type { BrowserDevice } from '../fixtures/BrowserDevice';
import { captureScreen } from '../fixtures/captureScreen';
import { getButton } from '../fixtures/locators';
import { openTab } from '../fixtures/menuActions';
import { test } from '../fixtures/test';

/** Runs in the page. Once window.readResult is set, every database read returns it. */
function interceptReads({ databases }: FakeServices) {
  const { openDatabase } = databases;
  databases.openDatabase = async (name) => {
    const database = await openDatabase(name);
    return { ...database, readRows: (tableId) => window.readResult ?? database.readRows(tableId) };
  };
}

function stallReads({ page }: BrowserDevice) {
  return page.evaluate(() => void (window.readResult = new Promise(() => {})));
}

/** Waits for the delayed fade of a loading state, which Playwright counts as visible at once. */
async function waitForMessage({ page }: BrowserDevice, message: string) {
  const element = await page.getByText(message, { exact: true }).elementHandle();
  await page.waitForFunction((text) => text.checkVisibility({ opacityProperty: true }), element);
}

test('History with slow storage', async ({ openDevice }) => {
  const phone = await openDevice('phone', DEMO_FAMILY);
  await phone.restart(interceptReads);
  await openTab(phone, 'History');
  await getButton(phone, 'Search plates').tap();
  await phone.page.getByRole('button', { name: 'Chosen:' }).first().waitFor();
  await stallReads(phone);

  await phone.page.getByRole('searchbox').fill('swimming');
  await waitForMessage(phone, 'Searching…');
  await captureScreen(phone, 'history-searching');

  await openTab(phone, 'Insights');
  await waitForMessage(phone, 'Counting plates…');
  await captureScreen(phone, 'insights-loading');
});

test('Insights with slow storage', async ({ openDevice }) => {
  const phone = await openDevice('phone', DEMO_FAMILY);
  await phone.restart(interceptReads);
  await openTab(phone, 'Insights');
  await getButton(phone, 'Create Snapshot').waitFor();
  await stallReads(phone);

  await phone.page.getByRole('radio', { name: '90 days' }).tap();
  await waitForMessage(phone, 'Counting plates…');
  await captureScreen(phone, 'insights-counting');

  await getButton(phone, 'Share as a Snapshot').tap();
  await waitForMessage(phone, 'Loading…');
  await captureScreen(phone, 'snapshot-loading');

  await getButton(phone, 'Back').tap();
  await openTab(phone, 'History');
  await waitForMessage(phone, 'Loading…');
  await captureScreen(phone, 'history-loading');
});

test('deleted plate', async ({ openDevice }) => {
  const plates = [{ mealDate: '2026-10-05', foodIds: ['toast'], chosenFoodIds: ['toast'] }];
  const phone = await openDevice('phone', { subscription: 'active', plates });
  await phone.restart(interceptReads);
  await openTab(phone, 'History');
  const card = phone.page.getByRole('button', { name: 'Chosen: Toast' });
  await card.waitFor();
  await phone.page.evaluate(() => void (window.readResult = Promise.resolve([])));

  await card.tap();
  await getButton(phone, 'Back to History').waitFor();
  await captureScreen(phone, 'plate-deleted');
});
