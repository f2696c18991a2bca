import { buildPlate } from '../../../dev/demo/buildPlate';
import { buildFood } from '../../../test/builders';
import { openJournal } from '../../../test/journal';
import { editPlate } from '../journal/editPlates';
import { getPlateKey } from '../journal/plate';
import { createPlateMatcher, NO_FILTER } from './plateFilter';
import { createPlateSearch } from './plateSearch';

const PLATES = [
  { mealDate: '2017-03-04', note: 'First day of school' },
  { mealDate: '2026-12-31' },
  { mealDate: '2027-01-02' },
  { mealDate: '2027-01-11' },
].map((setup) => buildPlate({ ...setup, chosenFoodIds: ['toast'] }));

function getMealDates({ plates }) {
  return plates.map((plate) => plate.menu.mealDate);
}

test.each([
  [' JALAPENO ', true],
  ['fish fingers', true],
  ['cafe', true],
  ['cousin', true],
  ['cousins jalapeños', true],
  ['jalapeno swimming', false],
])('whether the text "%s" matches a plate’s foods and note is %s', (text, isExpectedMatch) => {
  const setup = {
    mealDate: '2027-01-11',
    foodIds: ['pepper', 'fish-sticks'],
    chosenFoodIds: ['pepper'],
    note: 'At the café with cousins',
  };
  const plate = buildPlate(setup, [buildFood({ id: 'pepper', name: 'Jalapeño' })]);

  expect(createPlateMatcher({ text, slot: null })(plate)).toBe(isExpectedMatch);
});

test('a search stops at the month that fills the page', async () => {
  const matches = await createPlateSearch(await openJournal(PLATES), NO_FILTER)(2);

  expect(getMealDates(matches)).toEqual(['2027-01-11', '2027-01-02']);
  expect(matches.hasUnreadMonths).toBe(true);
});

test('a search finds a note in the oldest month', async () => {
  const searchPlates = createPlateSearch(await openJournal(PLATES), { text: 'school', slot: null });

  expect(getMealDates(await searchPlates(20))).toEqual(['2017-03-04']);
});

test('the next page reads no month again', async () => {
  const store = await openJournal(PLATES);
  const scanTable = jest.fn(store.scanTable);
  const searchPlates = createPlateSearch({ ...store, scanTable }, NO_FILTER);
  await searchPlates(2);

  await searchPlates(3);

  expect(scanTable.mock.calls.map(([table]) => table.id)).toEqual([
    'plates-2027-01',
    'plates-2026-12',
  ]);
});

test('a month is read again after its note changes', async () => {
  const store = await openJournal(PLATES);
  const searchPlates = createPlateSearch(store, { text: 'party', slot: null });
  await searchPlates(20);

  await editPlate(store, getPlateKey(PLATES[1]), () => ({ note: 'Party' }));

  expect(getMealDates(await searchPlates(20))).toEqual(['2026-12-31']);
});

test('an aborted search reads no further month', async () => {
  const controller = new AbortController();
  const pendingMatches = createPlateSearch(await openJournal(PLATES), NO_FILTER)(
    20,
    controller.signal,
  );

  controller.abort();

  expect(getMealDates(await pendingMatches)).toEqual(['2027-01-11', '2027-01-02']);
});
