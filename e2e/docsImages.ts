import { DEMO_FAMILY } from '../dev/demo/demoFamily';
import { readFamilyCode, requestSignInEmail } from './fixtures/accountActions';
import { captureDevice, composeImage } from './fixtures/composeImage';
import { getButton, getHeading } from './fixtures/locators';
import { getPrepareCheckboxes, openHistory, openTab } from './fixtures/menuActions';
import { openSnapshot } from './fixtures/snapshotActions';
import { tapTile, typeFamilyCode } from './fixtures/tabletActions';
import { test } from './fixtures/test';

const sentMenu = {
  title: 'Tuesday dinner',
  sections: [
    { name: 'Main', foodIds: ['chicken-nuggets', 'mac-and-cheese', 'cheese-pizza'] },
    {
      name: 'Side',
      pickLimit: 2,
      foodIds: ['apple-slices', 'peas', 'crackers', 'strawberries', 'yogurt-cup', 'toast'],
    },
    { name: 'Drink', foodIds: ['milk'] },
  ],
};

test('hero', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ savedMenus: DEMO_FAMILY.savedMenus, sentMenu });
  await tapTile(tablet, 'Chicken nuggets');
  await getButton(tablet, 'Next').tap();
  await tapTile(tablet, 'Apple slices');
  await getHeading(phone, 'Sam is choosing').waitFor();

  await composeImage('hero', [await captureDevice(phone), await captureDevice(tablet)]);
});

test('pairing', async ({ openDevices, server }) => {
  const { phone, tablet } = await openDevices({ stage: 'fresh' });
  const { link } = await requestSignInEmail(phone, server, 'parent@example.com');
  await phone.openLink(link);
  await phone.page.getByLabel('Name or nickname').fill('Sam');
  await getButton(phone, 'Continue').tap();
  const code = await readFamilyCode(phone);
  await getButton(tablet, 'This is my child’s tablet').tap();
  await typeFamilyCode(tablet, code.slice(0, 4));

  await composeImage('pairing', [await captureDevice(phone), await captureDevice(tablet)]);
});

test('choices', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({
    foods: DEMO_FAMILY.foods,
    savedMenus: DEMO_FAMILY.savedMenus,
    sentMenu,
    chosenFoodIds: ['chicken-nuggets', 'apple-slices', 'milk'],
  });
  await getPrepareCheckboxes(phone).first().tap();
  await getHeading(tablet, 'You chose').waitFor();

  await composeImage('choices', [await captureDevice(phone), await captureDevice(tablet)]);
});

test('journal', async ({ openDevice }) => {
  const phone = await openDevice('phone', DEMO_FAMILY);
  const plates = await openHistory(phone);
  await plates.first().waitFor();
  const history = await captureDevice(phone);
  await plates.first().tap();
  await getButton(phone, 'Back').waitFor();
  const plate = await captureDevice(phone);
  await getButton(phone, 'Back').tap();
  await openTab(phone, 'Insights');
  await getButton(phone, 'Create Snapshot').waitFor();
  const insights = await captureDevice(phone);
  await openSnapshot(phone);

  await composeImage('journal', [history, plate, insights, await captureDevice(phone)]);
});
