import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { buildSelections } from '../../dev/demo/buildSelections';
import { buildFood, buildMenu } from '../../test/builders';
import { VIEWPORT_SIZES, type BrowserDevice } from '../fixtures/BrowserDevice';
import { captureScreen } from '../fixtures/captureScreen';
import { getButton } from '../fixtures/locators';
import {
  buildLibrarySection,
  connectParent,
  tapTile,
  typeFamilyCode,
} from '../fixtures/tabletActions';
import { test } from '../fixtures/test';

/** The child's screens also run on a phone. */
const SIZES = [{ width: 1366, height: 1024 }, ...VIEWPORT_SIZES.tablet, ...VIEWPORT_SIZES.phone];

const SIDE_IDS = [
  'apple-slices',
  'peas',
  'crackers',
  'strawberries',
  'mashed-potato',
  'white-rice',
];
const MAIN_IDS = [
  'chicken-nuggets',
  'mac-and-cheese',
  'fish-sticks',
  'cheese-pizza',
  'toast',
  'pancakes',
];
const FOOD_IDS = [...MAIN_IDS, ...SIDE_IDS];

const DINNER = {
  title: 'Dinner',
  sections: [
    { name: 'Main', foodIds: MAIN_IDS.slice(0, 3) },
    { name: 'Side', pickLimit: 2, foodIds: SIDE_IDS },
    { name: 'Drink', foodIds: ['milk'] },
  ],
};

async function captureTablet(tablet: BrowserDevice, screenName: string, expectedText: string) {
  await expect(tablet.page.getByText(expectedText).first()).toBeVisible();
  await captureScreen(tablet, screenName, SIZES);
}

async function openJoinScreen(tablet: BrowserDevice) {
  await tablet.page.getByRole('button', { name: /This is my child/ }).tap();
}

test('join', async ({ openDevice }) => {
  const tablet = await openDevice('tablet', { stage: 'fresh' });
  await openJoinScreen(tablet);
  await typeFamilyCode(tablet, 'K7M');
  await captureTablet(tablet, 'join', 'Type your family code');

  await tablet.setOffline(true);
  await typeFamilyCode(tablet, '4TX');
  await captureTablet(tablet, 'join-offline', 'check Wi-Fi');

  await tablet.setOffline(false);
  await getButton(tablet, 'Try again').tap();
  await captureTablet(tablet, 'join-wrong-code', 'Ask your grown-up for a new code');

  for (const code of ['BBBBBB', 'CCCCCC', 'DDDDDD', 'FFFFFF']) {
    await expect(tablet.page.getByLabel('Family code: empty')).toBeVisible();
    await typeFamilyCode(tablet, code);
  }
  await captureTablet(tablet, 'join-locked', 'Time for a short break');
});

test('waiting', async ({ openDevice }) => {
  await captureTablet(await openDevice('tablet'), 'waiting', 'No menu yet');
});

test('choosing', async ({ openDevice, advanceClock }) => {
  const tablet = await openDevice('tablet', { sentMenu: DINNER });
  await captureTablet(tablet, 'menu-3-foods', 'You can choose 1');

  await tapTile(tablet, 'Chicken nuggets');
  await getButton(tablet, 'Next').tap();
  await tapTile(tablet, 'Apple slices');
  await captureTablet(tablet, 'menu-with-picks', 'You can choose up to 2');

  await tablet.setOffline(true);
  await tablet.setClockPaused(true);
  await getButton(tablet, 'Done').tap();
  await expect(tablet.page.getByLabel('On its way').locator('..')).toHaveCSS('opacity', '1');
  await captureTablet(tablet, 'sent-offline', 'Sent to your grown-up');

  await tablet.setOffline(false);
  await tablet.restart();
  await advanceClock(60_000);
  await captureTablet(tablet, 'waiting-you-chose', 'You chose');
});

for (const foodCount of [1, 2, 5, 12]) {
  test(`one section of ${foodCount}`, async ({ openDevice }) => {
    const sections = [{ name: 'Main', foodIds: FOOD_IDS.slice(0, foodCount) }];
    const tablet = await openDevice('tablet', { sentMenu: { title: 'Lunch', sections } });

    await captureTablet(tablet, `menu-${foodCount}-foods`, 'You can choose 1');
  });
}

test('the largest menu', async ({ openDevice, server }) => {
  const tablet = await openDevice('tablet');
  const parent = await connectParent(server);
  const names = ['Something warm first', 'Side', 'Fruit and vegetables', 'Dip', 'Drink', 'After'];
  const sections = names.map((name, index) => {
    const section = buildLibrarySection(name, 5, FOOD_IDS);
    return {
      ...section,
      foods: section.foods.map((food) => ({ ...food, id: `${food.id}-${index}` })),
    };
  });
  sections[0].foods[0].name = 'Chicken nuggets from the blue bag, cooked in the oven, plain';
  const foodIds = sections.flatMap(({ foods }) => foods.slice(0, 5).map(({ id }) => id));
  await parent.sendMenu({
    sections,
    initialSelections: buildSelections(buildMenu({ sections }), foodIds),
  });
  await captureTablet(tablet, 'menu-largest', 'You can choose up to 5');

  await tablet.setClockPaused(true);
  await getButton(tablet, 'Done').tap();
  await captureTablet(tablet, 'sent-30-foods', 'Sent to your grown-up');
});

test('a food that ran out, a photo and initials', async ({ openDevice, server }) => {
  const tablet = await openDevice('tablet');
  await tablet.page.emulateMedia({ reducedMotion: 'reduce' });
  const parent = await connectParent(server);
  const photoId = await parent.uploadPhoto(await readFile('catalog/images/pancakes.webp'));
  const section = buildLibrarySection('Main', 1, MAIN_IDS.slice(0, 2));
  section.foods.push(
    buildFood({ name: 'Our pancakes', image: { type: 'photo', photoId } }),
    buildFood({ name: 'Grandma’s soup', image: { type: 'initials' }, tileColor: 'lilac' }),
  );
  await parent.sendMenu({
    sections: [section, buildLibrarySection('Drink', 1, ['milk'])],
    unavailableFoodIds: ['chicken-nuggets'],
  });
  await tapTile(tablet, 'Grandma’s soup');
  await captureTablet(tablet, 'menu-ran-out', 'No more today');

  await tablet.setClockPaused(true);
  await tapTile(tablet, 'Our pancakes');
  await captureTablet(tablet, 'menu-full-reduce-motion', 'No more today');
});

test('not now', async ({ openDevice }) => {
  const tablet = await openDevice('tablet', { sentMenu: DINNER });
  await getButton(tablet, 'Not now').tap();
  await captureTablet(tablet, 'not-now', 'Keep choosing');

  await tablet.setClockPaused(true);
  await getButton(tablet, 'Not now').tap();
  await captureTablet(tablet, 'sent-nothing', 'Sent to your grown-up');
});

test('cards', async ({ openDevice, server }) => {
  const tablet = await openDevice('tablet', { sentMenu: DINNER });
  const parent = await connectParent(server);
  await tablet.setClockPaused(true);
  const menu = await parent.sendMenu({});
  await captureTablet(tablet, 'card-new-menu', 'New menu');

  await parent.cancelMenu(menu);
  await captureTablet(tablet, 'card-taken-back', 'Menu put away');
});

test('an answer that cannot be stored', async ({ openDevice }) => {
  const tablet = await openDevice('tablet', { sentMenu: DINNER });
  await tapTile(tablet, 'Chicken nuggets');
  await tablet.setFailingDatabaseOperations(['write']);
  await tablet.setClockPaused(true);
  await getButton(tablet, 'Done').tap();
  await captureTablet(tablet, 'menu-not-stored', 'Show your grown-up');

  await tablet.restart(({ databases }) => databases.setFailingOperations(['read']));
  await captureScreen(tablet, 'load-failed');
});

test('join with large text', async ({ openDevice }) => {
  const tablet = await openDevice('tablet', { stage: 'fresh' });
  await tablet.setTextSizePercent(200);
  await openJoinScreen(tablet);
  await typeFamilyCode(tablet, 'K7M4TX');
  await captureTablet(tablet, 'large-join', 'Ask your grown-up for a new code');
});

test('choosing with large text', async ({ openDevice }) => {
  const sections = [{ name: 'Main', pickLimit: 2, foodIds: FOOD_IDS }, DINNER.sections[2]];
  const tablet = await openDevice('tablet', { sentMenu: { title: 'Lunch', sections } });
  await tablet.setTextSizePercent(200);
  await getButton(tablet, 'Not now').tap();
  await captureTablet(tablet, 'large-not-now', 'Keep choosing');

  await getButton(tablet, 'Keep choosing').tap();
  await tapTile(tablet, 'Chicken nuggets');
  await tapTile(tablet, 'Strawberries');
  await captureTablet(tablet, 'large-menu', 'You can choose up to 2');

  await tablet.setClockPaused(true);
  await getButton(tablet, 'Done').tap();
  await captureTablet(tablet, 'large-sent', 'Sent to your grown-up');
});
