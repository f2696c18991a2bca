import { LIBRARY } from '@child-meal-menu/catalog/library';
import { DEMO_FAMILY } from '../../dev/demo/demoFamily';
import { captureScreen } from '../fixtures/captureScreen';
import { test } from '../fixtures/test';

const DINNER = {
  ...DEMO_FAMILY.savedMenus[0],
  mealDate: '2027-01-12',
  time: '17:19',
  chosenFoodIds: ['chicken-nuggets', 'apple-slices', 'milk'],
  unavailableFoodIds: ['strawberries'],
  consumptionStatuses: { 'chicken-nuggets': 'some' },
  note: 'Tired after swimming.',
};
const EMPTY_BREAKFAST = {
  ...DEMO_FAMILY.savedMenus[1],
  mealDate: '2027-01-12',
  time: '07:20',
  chosenFoodIds: [],
};
const FULL_JOURNAL = { ...DEMO_FAMILY, plates: [DINNER, EMPTY_BREAKFAST] };

const LONG_FOODS = LIBRARY.slice(0, 72).map(({ food }, index) => ({
  id: food.id,
  name: `Wholegrain dinosaur-shaped chicken nuggets from the shop, ${index}`,
  servingNote:
    'From the blue bag, baked until very crisp, cooled for five minutes and served on the divided plate with nothing touching',
}));
const LONG_JOURNAL = {
  subscription: 'active',
  foods: LONG_FOODS,
  generatedPlates: { count: 800 },
  plates: [
    {
      mealDate: '2027-01-12',
      slot: 'custom',
      title: 'Grandma and Grandpa’s anniversary dinner',
      sections: [0, 1, 2, 3, 4, 5].map((index) => ({
        name: 'Something on the top',
        pickLimit: 5,
        foodIds: LONG_FOODS.slice(12 * index, 12 * index + 12).map(({ id }) => id),
      })),
      chosenFoodIds: LONG_FOODS.filter((_, index) => index % 12 < 5).map(({ id }) => id),
      note: 'It was loud, and we sat by the open kitchen door. '.repeat(10).trim(),
    },
  ],
};

async function openTab(openDevice, name, setup) {
  const phone = await openDevice('phone', setup);
  await phone.page.getByRole('tab', { name }).click();
  return phone;
}

function pressButton({ page }, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function scrollToHeading({ page }, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('history', async ({ openDevice }) => {
  const phone = await openTab(openDevice, 'History', FULL_JOURNAL);
  await phone.page.getByRole('heading', { name: 'Today' }).waitFor();
  await captureScreen(phone, 'history');
  await pressButton(phone, 'Search plates');
  await phone.page.getByRole('searchbox').fill('swimming');
  await captureScreen(phone, 'history-search');
  await phone.page.getByRole('searchbox').fill('sushi');
  await phone.page.getByText('No matching plates').waitFor();
  await captureScreen(phone, 'history-no-match');
});

test('plate', async ({ openDevice }) => {
  const phone = await openTab(openDevice, 'History', FULL_JOURNAL);
  await pressButton(phone, /^Dinner, 5:19/);
  await captureScreen(phone, 'plate');
  await pressButton(phone, 'Delete plate');
  await captureScreen(phone, 'plate-delete');
  await pressButton(phone, 'Cancel');
  await phone.setFailingDatabaseOperations(['write']);
  await phone.page.getByRole('textbox', { name: 'Note' }).fill('Tired after a long swim.');
  await phone.page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'plate-note-error');
});

test('plate with nothing chosen', async ({ openDevice }) => {
  const phone = await openTab(openDevice, 'History', FULL_JOURNAL);
  await pressButton(phone, /^Breakfast, 7:20/);
  await captureScreen(phone, 'plate-nothing-chosen');
});

test('plate whose chosen foods all ran out', async ({ openDevice }) => {
  const plates = [{ ...DINNER, unavailableFoodIds: DINNER.chosenFoodIds }];
  const phone = await openTab(openDevice, 'History', { subscription: 'active', plates });
  await captureScreen(phone, 'history-ran-out');
  await pressButton(phone, /^Dinner, 5:19/);
  await captureScreen(phone, 'plate-ran-out');
});

test('insights', async ({ openDevice }) => {
  const phone = await openTab(openDevice, 'Insights', DEMO_FAMILY);
  await phone.page.getByRole('button', { name: 'Create Snapshot' }).waitFor();
  await captureScreen(phone, 'insights');
  await pressButton(phone, /^Crunchy/);
  await captureScreen(phone, 'insights-tag-foods');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'All foods');
  await captureScreen(phone, 'insights-all-foods');
  await pressButton(phone, 'Close');
  // A closing sheet returns the focus to its button, which scrolls to it.
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await scrollToHeading(phone, 'Newly chosen');
  await captureScreen(phone, 'insights-changes');
  await phone.page.getByRole('radio', { name: '7 days' }).click();
  await phone.page.getByText('Too few weeks to compare').waitFor();
  await scrollToHeading(phone, 'Chosen most often');
  await captureScreen(phone, 'insights-too-few-weeks');
});

test('insights over weeks', async ({ openDevice }) => {
  const phone = await openTab(openDevice, 'Insights', DEMO_FAMILY);
  await phone.page.getByRole('radio', { name: '90 days' }).click();
  await phone.page.getByRole('radio', { name: 'Custom' }).click();
  await phone.page.getByRole('radio', { name: 'Color', exact: true }).click();
  await captureScreen(phone, 'insights-custom');
  await scrollToHeading(phone, 'Week by week');
  await captureScreen(phone, 'insights-weeks');
  await pressButton(phone, 'See counts');
  await captureScreen(phone, 'insights-week-counts');
});

test('too few plates for a rate', async ({ openDevice }) => {
  const phone = await openTab(openDevice, 'Insights', { subscription: 'active', plates: [DINNER] });
  await phone.page.getByText('Too few menus for a rate').waitFor();
  await captureScreen(phone, 'insights-too-few');
});

for (const tabName of ['History', 'Insights']) {
  const prefix = tabName.toLowerCase();

  test(`${prefix} with no plates`, async ({ openDevice }) => {
    const phone = await openTab(openDevice, tabName, { subscription: 'active' });
    await phone.page.getByText(/^No plates/).waitFor();
    await captureScreen(phone, `${prefix}-empty`);
  });

  test(`${prefix} locked`, async ({ openDevice }) => {
    const phone = await openTab(openDevice, tabName, { ...DEMO_FAMILY, subscription: 'expired' });
    await captureScreen(phone, `${prefix}-locked`);
  });

  test(`${prefix} after a failed read`, async ({ openDevice }) => {
    const phone = await openDevice('phone', DEMO_FAMILY);
    await phone.setFailingDatabaseOperations(['read']);
    await phone.page.getByRole('tab', { name: tabName }).click();
    await captureScreen(phone, `${prefix}-error`);
  });
}

for (const [suffix, setup, textSizePercent] of [
  ['longest', LONG_JOURNAL, 100],
  ['large-text', FULL_JOURNAL, 200],
]) {
  test(`history, ${suffix}`, async ({ openDevice }) => {
    const phone = await openDevice('phone', setup);
    await phone.setTextSizePercent(textSizePercent);
    await phone.page.getByRole('tab', { name: 'History' }).click();
    await phone.page.getByRole('heading', { name: 'Today' }).waitFor();
    await captureScreen(phone, `history-${suffix}`);
    await pressButton(phone, /Chosen:/);
    await captureScreen(phone, `plate-${suffix}`);
  });

  test(`insights, ${suffix}`, async ({ openDevice }) => {
    const phone = await openTab(openDevice, 'Insights', setup);
    await phone.setTextSizePercent(textSizePercent);
    await phone.page.getByRole('button', { name: 'Create Snapshot' }).waitFor();
    await captureScreen(phone, `insights-${suffix}`);
    await scrollToHeading(phone, 'Week by week');
    await captureScreen(phone, `insights-weeks-${suffix}`);
  });
}
