import { expect } from '@playwright/test';
import { signIn } from '../test/server/families';
import { openSettingsRow, readFamilyCode, requestSignInEmail } from './fixtures/accountActions';
import type { BrowserDevice } from './fixtures/BrowserDevice';
import { getButton, getHeading, getTile } from './fixtures/locators';
import { typeFamilyCode } from './fixtures/tabletActions';
import { test } from './fixtures/test';

const NEW_PARENT = { stage: 'signedIn', setupStep: 'pairing' } as const;
const sentMenu = { title: 'Tuesday dinner', sections: [{ name: 'Main', foodIds: ['toast'] }] };

async function joinWithCode(tablet: BrowserDevice, code: string) {
  await getButton(tablet, 'This is my child’s tablet').tap();
  await typeFamilyCode(tablet, code);
}

test('the emailed link signs a new parent in, who then gets a family code', async ({
  openDevice,
  server,
}) => {
  const phone = await openDevice('phone', { stage: 'fresh' });
  const { link } = await requestSignInEmail(phone, server, 'kim@example.com');

  await phone.openLink(link);
  await phone.page.getByLabel('Name or nickname').fill('Zoë');
  await getButton(phone, 'Continue').click();

  await expect(getHeading(phone, 'Type this code on Zoë’s tablet')).toBeVisible();
});

test('the emailed code signs in, typed in lower case with a space', async ({
  openDevice,
  server,
}) => {
  const phone = await openDevice('phone', { stage: 'fresh' });
  const { code } = await requestSignInEmail(phone, server, 'kim@example.com');

  await phone.page
    .getByLabel('Sign-in code')
    .pressSequentially(`${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());

  await expect(getHeading(phone, 'Who is choosing?')).toBeVisible();
});

test('the family code pairs the tablet, and the phone lists it', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices(NEW_PARENT);

  await joinWithCode(tablet, await readFamilyCode(phone));

  await expect(tablet.page.getByText('No menu yet')).toBeVisible();
  await expect(getHeading(phone, 'Sam’s tablet is paired')).toBeVisible();
  await expect(phone.page.getByText('iPad', { exact: true })).toBeVisible();
});

test('a family code older than 15 minutes gets the calm error and creates no device', async ({
  openDevices,
  advanceClock,
  server,
}) => {
  const { phone, tablet } = await openDevices(NEW_PARENT);
  const code = await readFamilyCode(phone);
  await advanceClock(15 * 60_000 + 1);

  await joinWithCode(tablet, code);

  await expect(tablet.page.getByText('Ask your grown-up for a new code')).toBeVisible();
  const parent = await signIn(server, 'parent@example.com');
  expect(await parent.getDeviceIds('child')).toEqual([]);
});

test('New code replaces an expired code', async ({ openDevices, advanceClock }) => {
  const { phone, tablet } = await openDevices(NEW_PARENT);
  await readFamilyCode(phone);
  await advanceClock(16 * 60_000);
  await expect(phone.page.getByText('The code has expired')).toBeVisible();

  await getButton(phone, 'New code').click();
  await joinWithCode(tablet, await readFamilyCode(phone));

  await expect(tablet.page.getByText('No menu yet')).toBeVisible();
});

for (const action of ['Unpair', 'Pair a different tablet']) {
  test(`${action} first names the unanswered menu`, async ({ openDevice }) => {
    const phone = await openDevice('phone', { sentMenu });
    await openSettingsRow(phone, 'Tablet');

    await getButton(phone, action).click();

    await expect(phone.page.getByText('“Tuesday dinner” has no answer yet')).toBeVisible();
  });
}

test('an unpaired tablet joins again with a new code and gets the unanswered menu', async ({
  openDevices,
}) => {
  const { phone, tablet } = await openDevices({ sentMenu });
  await openSettingsRow(phone, 'Tablet');
  await getButton(phone, 'Unpair').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Unpair' }).click();

  await typeFamilyCode(tablet, await readFamilyCode(phone));

  await expect(getTile(tablet, 'Toast')).toBeVisible();
});

test('a paired tablet ignores a sign-in link', async ({ openDevice }) => {
  const tablet = await openDevice('tablet', { sentMenu });

  await tablet.restart(({ links }) => links.setInitialUrl('childmealmenu://sign-in#code=BCDF2345'));
  await getTile(tablet, 'Toast').tap();

  await expect(getTile(tablet, 'Toast')).toBeChecked();
});
