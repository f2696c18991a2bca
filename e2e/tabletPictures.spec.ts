import type { Section } from '@child-meal-menu/contracts/menu';
import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { DevServer } from '../dev/startDevServer';
import { buildFood } from '../test/builders';
import {
  buildLibrarySection,
  connectParent,
  getButton,
  getTile,
  tapTile,
} from './fixtures/tabletActions';
import { test } from './fixtures/test';

/** Sends sections, with a photographed food added to the last one. */
async function sendPhotoMenu(server: DevServer, sections: Section[]) {
  const parent = await connectParent(server);
  const photoId = await parent.uploadPhoto(await readFile('catalog/images/pancakes.webp'));
  sections
    .at(-1)
    .foods.push(buildFood({ name: 'Our pancakes', image: { type: 'photo', photoId } }));
  await parent.sendMenu({ sections });
}

test('a photo that failed to download arrives later in the same tile', async ({
  openDevice,
  server,
}) => {
  const tablet = await openDevice('tablet');
  await tablet.addNetworkFault({ effect: 'dropRequest', pathPattern: /^\/images\// });
  await sendPhotoMenu(server, [buildLibrarySection('Main', 1, ['toast', 'peas'])]);
  const tile = getTile(tablet, 'Our pancakes');
  await expect(tile.getByText('OP', { exact: true })).toBeVisible();
  const initialBox = await tile.boundingBox();

  await tablet.removeNetworkFaults();
  await tablet.setOffline(true);
  await tablet.setOffline(false);

  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 512);
  expect(await tile.boundingBox()).toEqual(initialBox);
});

test('a photo in an unopened section shows after an offline restart', async ({
  openDevice,
  server,
}) => {
  const tablet = await openDevice('tablet');
  await sendPhotoMenu(server, [
    buildLibrarySection('Main', 1, ['toast']),
    buildLibrarySection('After', 1, ['milk']),
  ]);
  await tapTile(tablet, 'Toast');
  await expect(tablet.page.getByLabel('Our pancakes').locator('img')).toBeAttached();

  await tablet.setOffline(true);
  await tablet.restart();
  await getButton(tablet, 'Next').tap();

  await expect(getTile(tablet, 'Our pancakes').locator('img')).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});
