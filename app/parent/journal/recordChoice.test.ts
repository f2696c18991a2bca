import { buildChoice, buildMenu } from '../../../test/builders';
import { openJournal } from '../../../test/journal';
import { readChosenFoodIds, readPlates } from '../../../test/meals';
import { deleteAllPlates, deletePlate, editPlate } from './editPlates';
import { loadJournalMonths } from './journalTables';
import { recordChoice } from './recordChoice';

const FIRST_ATTEMPT = buildMenu();
const SECOND_ATTEMPT = { ...FIRST_ATTEMPT, id: buildMenu().id, attemptNumber: 2 };
const PLATE_KEY = { id: FIRST_ATTEMPT.mealId, mealDate: FIRST_ATTEMPT.mealDate };

async function recordAnswer(store, menu, foodId) {
  await loadJournalMonths(store, [menu.mealDate]);
  const answer = { menu, choice: buildChoice(menu, [foodId]), origin: 'tablet' };
  await store.write((transaction) => recordChoice(transaction, answer, menu.sentAt));
}

test('an answer to an earlier attempt does not replace a later one', async () => {
  const store = await openJournal();
  await recordAnswer(store, SECOND_ATTEMPT, 'pancakes');

  await recordAnswer(store, FIRST_ATTEMPT, 'toast');

  expect(await readChosenFoodIds({ store })).toEqual([['pancakes']]);
});

test('a later attempt keeps the note and the marks', async () => {
  const store = await openJournal();
  await recordAnswer(store, FIRST_ATTEMPT, 'toast');
  const edit = {
    note: 'Tired',
    consumptionStatuses: { toast: 'some' },
    preparedFoodIds: ['toast'],
  };
  await editPlate(store, PLATE_KEY, () => edit);

  await recordAnswer(store, SECOND_ATTEMPT, 'toast');

  expect(await readPlates({ store })).toMatchObject([{ ...edit, menu: { attemptNumber: 2 } }]);
});

test('syncing the same answer does not bring a deleted Plate back', async () => {
  const store = await openJournal();
  await recordAnswer(store, FIRST_ATTEMPT, 'toast');
  await deleteAllPlates(store);

  await recordAnswer(store, FIRST_ATTEMPT, 'toast');

  expect(await readPlates({ store })).toEqual([]);
});

test('a new answer is recorded although the Plate of an earlier attempt was deleted', async () => {
  const store = await openJournal();
  await recordAnswer(store, FIRST_ATTEMPT, 'toast');
  await deletePlate(store, PLATE_KEY);

  await recordAnswer(store, SECOND_ATTEMPT, 'pancakes');

  expect(await readChosenFoodIds({ store })).toEqual([['pancakes']]);
});
