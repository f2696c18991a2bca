import { getLibraryFood } from '@child-meal-menu/catalog/library';
import { buildPlate } from '../../../dev/demo/buildPlate';
import { storePlates } from '../../../dev/demo/seedJournal';
import { openJournal } from '../../../test/journal';
import { createTestFamily } from '../../../test/testFamily';
import { KITCHEN_ITEMS } from '../kitchen/kitchenItems';
import { removeKitchenFood } from '../kitchen/removeKitchenFood';
import { saveFoodOverride } from '../kitchen/updateKitchenFood';
import { loadInsights } from './loadInsights';

const RANGE = { startDate: '2027-01-06', endDate: '2027-01-12' };
const FIVE_TOAST_PLATES = {
  foods: [{ id: 'toast', textures: ['crunchy'] }],
  plates: Array(5).fill({ mealDate: '2027-01-11', chosenFoodIds: ['toast'] }),
};
const EXPECTED_RATES = [{ tag: 'crunchy', chosenCount: 5, offeredCount: 5 }];

test('only the months of the range and of its 90 days before are read', async () => {
  const dates = ['2026-09-30', '2026-10-08', '2027-01-06', '2027-02-01'];
  const store = await openJournal(
    dates.map((mealDate) => buildPlate({ mealDate, chosenFoodIds: ['toast'] })),
  );
  const scanTable = jest.fn(store.scanTable);

  await loadInsights({ ...store, scanTable }, RANGE);

  expect(scanTable.mock.calls.map(([table]) => table.id).sort()).toEqual([
    'plates-2026-10',
    'plates-2027-01',
  ]);
});

test('months are counted oldest first, whatever order they were stored in', async () => {
  const store = await openJournal([
    buildPlate({ mealDate: '2027-01-06', chosenFoodIds: ['toast'] }),
  ]);
  await storePlates(store, [buildPlate({ mealDate: '2026-12-30', chosenFoodIds: ['toast'] })]);

  const insights = await loadInsights(store, { startDate: '2026-12-01', endDate: '2027-01-12' });

  expect(insights.foods).toMatchObject([{ chosenCount: 2, lastChosenDate: '2027-01-06' }]);
});

test('retagging a food leaves past rates unchanged', async () => {
  const { store } = (await createTestFamily(FIVE_TOAST_PLATES)).parent;

  await saveFoodOverride(store, 'toast', { ...getLibraryFood('toast'), textures: ['soft'] });

  expect((await loadInsights(store, RANGE)).rates.textures).toMatchObject(EXPECTED_RATES);
});

test('deleting a food leaves past rates unchanged', async () => {
  const { store } = (await createTestFamily(FIVE_TOAST_PLATES)).parent;

  await removeKitchenFood(store, store.getRecord(KITCHEN_ITEMS, 'toast'));

  expect((await loadInsights(store, RANGE)).rates.textures).toMatchObject(EXPECTED_RATES);
});
