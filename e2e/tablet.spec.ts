import { expect, type Locator } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';
import { VIEWPORT_SIZES, type BrowserDevice } from './fixtures/BrowserDevice';
import { getButton, getTile } from './fixtures/locators';
import { connectParent } from './fixtures/tabletActions';
import { test } from './fixtures/test';

const BREAKFAST = {
  title: 'Breakfast',
  sections: [
    { name: 'Main', pickLimit: 2, foodIds: ['toast', 'pancakes', 'crackers'] },
    { name: 'Drink', foodIds: ['milk'] },
  ],
};

const TWELVE_FOOD_IDS = [
  ...['toast', 'pancakes', 'crackers', 'milk', 'peas', 'broccoli'],
  ...['white-rice', 'fish-sticks', 'cheese-pizza', 'apple-slices', 'yogurt-cup', 'strawberries'],
];

/** Puts a finger on the center of locator, with the browser's real touch events. */
async function startTouch(locator: Locator) {
  const box = await locator.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await locator.page().context().newCDPSession(locator.page());
  const touch = {
    press: () =>
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] }),
    moveBy: (offsetX: number) =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: x + offsetX, y }],
      }),
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
  await touch.press();
  return touch;
}

/** Leaves the clock paused, so that the app sees 150 ms between the taps on any machine. */
async function tapTwice(tablet: BrowserDevice, locator: Locator) {
  await tablet.setClockPaused(true);
  const touch = await startTouch(locator);
  await touch.release();
  await tablet.evaluateServices(({ clock }) => clock.advanceTime(150));
  await sleep(150);
  await Promise.all([touch.press(), touch.release()]);
}

/** Records how far locator moves horizontally from now on. */
function trackDisplacement(locator: Locator) {
  return locator.evaluateHandle((element) => {
    const startX = element.getBoundingClientRect().x;
    const displacement = { maximum: 0 };
    new MutationObserver(() => {
      const distance = Math.abs(element.getBoundingClientRect().x - startX);
      displacement.maximum = Math.max(displacement.maximum, distance);
    }).observe(document.body, { subtree: true, attributes: true });
    return displacement;
  });
}

test('with a pick limit of 2, a third food shakes and stays unselected', async ({ openDevice }) => {
  const tablet = await openDevice('tablet', { sentMenu: BREAKFAST });
  await getTile(tablet, 'Toast').tap();
  await getTile(tablet, 'Pancakes').tap();
  const displacement = await trackDisplacement(getTile(tablet, 'Crackers'));

  await getTile(tablet, 'Crackers').tap();

  await expect.poll(() => displacement.evaluate(({ maximum }) => maximum)).toBeGreaterThan(0);
  await expect(tablet.page.getByRole('checkbox', { checked: true })).toHaveText([
    'Toast',
    'Pancakes',
  ]);
});

test('with Reduce Motion, an outline replaces the shake', async ({ openDevice }) => {
  const tablet = await openDevice('tablet', { sentMenu: BREAKFAST });
  await tablet.page.emulateMedia({ reducedMotion: 'reduce' });
  await tablet.setClockPaused(true);
  await getTile(tablet, 'Toast').tap();
  await getTile(tablet, 'Pancakes').tap();
  const displacement = await trackDisplacement(getTile(tablet, 'Crackers'));

  await getTile(tablet, 'Crackers').tap();

  await expect(tablet.page.getByTestId('full-section-outline')).toBeVisible();
  await tablet.setClockPaused(false);
  await expect(tablet.page.getByTestId('full-section-outline')).toBeHidden();
  expect(await displacement.jsonValue()).toEqual({ maximum: 0 });
});

test('two taps 150 ms apart select a food, and a third 2 s later deselects it', async ({
  openDevice,
}) => {
  const tablet = await openDevice('tablet', { sentMenu: BREAKFAST });

  await tapTwice(tablet, getTile(tablet, 'Toast'));
  await tablet.evaluateServices(({ clock }) => clock.advanceTime(2000));
  await expect(getTile(tablet, 'Toast')).toBeChecked();

  await getTile(tablet, 'Toast').tap();
  await expect(getTile(tablet, 'Toast')).not.toBeChecked();
});

test('a double tap on Next before the last section only turns the page', async ({ openDevice }) => {
  const tablet = await openDevice('tablet', { sentMenu: BREAKFAST });
  await getTile(tablet, 'Toast').tap();

  await tapTwice(tablet, getButton(tablet, 'Next'));

  await expect(getTile(tablet, 'Milk')).toBeInViewport({ ratio: 1 });
  await expect(getTile(tablet, 'Milk')).not.toBeChecked();
  await expect(getButton(tablet, 'Done')).toBeEnabled();
});

test('a 2 s hold that drifts 12 dp selects once and turns no page', async ({ openDevice }) => {
  const tablet = await openDevice('tablet', { sentMenu: BREAKFAST });

  const touch = await startTouch(getTile(tablet, 'Toast'));
  for (const offsetX of [-3, -6, -9, -12]) {
    await sleep(500);
    await touch.moveBy(offsetX);
  }
  await touch.release();

  await expect(getTile(tablet, 'Toast')).toBeInViewport({ ratio: 1 });
  await expect(getTile(tablet, 'Toast')).toBeChecked();
  await expect(tablet.page.getByRole('heading')).toHaveText('Main');
});

test('a swipe turns the page and selects nothing', async ({ openDevice }) => {
  const tablet = await openDevice('tablet', { sentMenu: BREAKFAST });

  await tablet.swipe(tablet.page.getByRole('group', { name: 'Main' }), 'left');

  await expect(tablet.page.getByRole('heading')).toHaveText('Drink');
  await expect(getButton(tablet, 'Done')).toBeDisabled();
});

test('a finger that is down when the menu is replaced selects nothing on the new one', async ({
  openDevice,
  server,
}) => {
  const tablet = await openDevice('tablet', { sentMenu: BREAKFAST });
  const parent = await connectParent(server);
  const touch = await startTouch(getTile(tablet, 'Pancakes'));

  await parent.sendMenu({});
  await expect(tablet.page.getByText('You can choose 1')).toBeVisible();
  await touch.release();

  await expect(getTile(tablet, 'Pancakes')).toBeInViewport();
  await expect(getButton(tablet, 'Done')).toBeDisabled();
});

for (const { width, height } of [...VIEWPORT_SIZES.tablet, { width: 960, height: 600 }]) {
  test(`12 foods fit ${width} × ${height} without scrolling`, async ({ openDevice }) => {
    const sections = [{ name: 'Snack', foodIds: TWELVE_FOOD_IDS }, ...BREAKFAST.sections];
    const tablet = await openDevice('tablet', { sentMenu: { title: 'Lunch', sections } });

    await tablet.setViewportSize(width, height);

    await expect(tablet.page.getByRole('group', { name: 'Snack' })).toBeInViewport({ ratio: 1 });
  });
}
