import { syncClients } from '../../../dev/demo/setUpFamily';
import { DINNER, readPlates } from '../../../test/meals';
import { addParentPhone, createTestFamily } from '../../../test/testFamily';
import { getUnpreparedFoods } from '../home/homeView';
import { loadInsights } from '../insights/loadInsights';
import { startLocalAttempt } from '../localSelection/localSelection';
import { addUnavailableFoods, markFoodUnavailable } from '../menus/reopenMenu';

const TODAY = { startDate: '2027-01-12', endDate: '2027-01-12' };

async function createAnsweredMeal(chosenFoodIds) {
  const family = await createTestFamily({ sentMenu: DINNER, chosenFoodIds });
  const [{ menu }] = await readPlates(family.parent);
  return { ...family, menu };
}

test('a food that ran out is neither offered nor chosen while the reopened menu is unsent', async () => {
  const { parent, phone, menu } = await createAnsweredMeal(['toast']);
  phone.services.network.setOffline(true);

  await markFoodUnavailable(parent, menu, 'toast');

  expect(await loadInsights(parent.store, TODAY)).toMatchObject({
    chosenFoodCount: 0,
    foods: [{ food: { id: 'milk' } }, { food: { id: 'peas' } }],
  });
});

test('a plate whose only chosen food ran out is not a plate with nothing chosen', async () => {
  const { parent, menu } = await createAnsweredMeal(['toast']);

  await markFoodUnavailable(parent, menu, 'toast');

  expect(await loadInsights(parent.store, TODAY)).toMatchObject({
    plateCount: 1,
    emptyPlateCount: 0,
  });
});

test('a second phone learns that a food ran out from the unanswered attempt', async () => {
  const family = await createAnsweredMeal(['toast']);
  await markFoodUnavailable(family.parent, family.menu, 'toast');
  await syncClients(family);

  const { parent: secondParent } = await addParentPhone(family);
  await secondParent.syncNow();

  expect(await readPlates(secondParent)).toMatchObject([
    { menu: { attemptNumber: 1, unavailableFoodIds: ['toast'] } },
  ]);
});

test('a food that ran out is not left to prepare after a local attempt starts', async () => {
  const { parent, menu } = await createAnsweredMeal(['toast', 'milk']);

  await startLocalAttempt(parent, addUnavailableFoods(menu, ['toast']));

  const [plate] = await readPlates(parent);
  expect(getUnpreparedFoods(plate)).toMatchObject([{ id: 'milk' }]);
});
