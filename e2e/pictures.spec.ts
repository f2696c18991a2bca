import { expect } from '@playwright/test';
import { buildFood, buildSection } from '../test/builders';
import { buildRotatedPhoto } from '../test/rotatedPhoto';
import { buildJpeg } from '../test/server/buildImage';
import { fillCustomFood } from './fixtures/kitchenActions';
import { getButton, getTile } from './fixtures/locators';
import { buildLibrarySection, connectParent } from './fixtures/tabletActions';
import { test } from './fixtures/test';

const PHOTO_WIDTH = 40;

async function uploadPhotoFood(parent, name) {
  const photoId = await parent.uploadPhoto(await buildJpeg(PHOTO_WIDTH));
  return buildFood({ name, image: { type: 'photo', photoId } });
}

function getPicture(tablet, foodName) {
  return getTile(tablet, foodName).locator('img');
}

function getTileBoxes({ page }) {
  return page
    .getByRole('checkbox')
    .evaluateAll((tiles) => tiles.map((tile) => tile.getBoundingClientRect().toJSON()));
}

test('a rotated photo from the phone shows upright on the tablet', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ foods: ['toast'] });
  await getButton(phone, 'New menu').tap();
  await getButton(phone, 'Add foods to Main').tap();
  await fillCustomFood(phone, 'Kugel', await buildRotatedPhoto());
  await getButton(phone, 'Add to kitchen').tap();
  await getButton(phone, 'Done').tap();

  await phone.page.getByRole('button', { name: /^Send/ }).tap();

  await expect(getPicture(tablet, 'Kugel')).toHaveJSProperty('naturalWidth', 512);
  await expect(getPicture(tablet, 'Kugel')).toHaveJSProperty('naturalHeight', 1024);
});

test('an offline restart keeps the picks and the photo of a section not yet opened', async ({
  server,
  openDevice,
  advanceClock,
}) => {
  const tablet = await openDevice('tablet');
  const parent = await connectParent(server);
  const sections = [
    buildLibrarySection('Main', 1, ['toast']),
    buildLibrarySection('Drink', 1, ['milk']),
    buildSection({ name: 'After', foods: [await uploadPhotoFood(parent, 'Kugel')] }),
  ];
  await parent.sendMenu({ sections });
  await tablet.page.getByLabel('Kugel').locator('img').waitFor({ state: 'attached' });
  await getTile(tablet, 'Toast').tap();
  await expect(getTile(tablet, 'Toast')).toBeChecked();

  await tablet.setOffline(true);
  await tablet.restart();

  await expect(getTile(tablet, 'Toast')).toBeChecked();
  await getButton(tablet, 'Next').tap();
  await expect(getTile(tablet, 'Milk')).toBeInViewport({ ratio: 0.99 });
  await advanceClock(1000);
  await getButton(tablet, 'Next').tap();
  await expect(getPicture(tablet, 'Kugel')).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
});

test('a failed download shows a named tile, then its picture, and no tile moves', async ({
  server,
  openDevice,
  advanceClock,
}) => {
  const tablet = await openDevice('tablet');
  const parent = await connectParent(server);
  const foods = await Promise.all(
    ['Kugel', 'Latkes', 'Ziti'].map((name) => uploadPhotoFood(parent, name)),
  );
  const pathPattern = new RegExp(foods[1].image.photoId);
  await tablet.addNetworkFault({ effect: 'dropRequest', pathPattern });
  await parent.sendMenu({ sections: [buildSection({ foods })] });
  await expect(tablet.page.getByRole('checkbox').locator('img')).toHaveCount(2);
  await expect(getTile(tablet, 'Latkes')).toContainText('Latkes');
  await expect(getTile(tablet, 'Latkes').getByText('L', { exact: true })).toBeVisible();
  const initialBoxes = await getTileBoxes(tablet);

  await tablet.removeNetworkFaults();
  await advanceClock(30_000);

  await expect(getPicture(tablet, 'Latkes')).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
  expect(await getTileBoxes(tablet)).toEqual(initialBoxes);
});
