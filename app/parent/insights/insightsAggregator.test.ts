import { buildPlate } from '../../../dev/demo/buildPlate';
import { buildFood } from '../../../test/builders';
import { computeInsights } from '../../../test/insights';

const RANGE = { startDate: '2027-01-06', endDate: '2027-01-12' };
const DEFAULT_SETUP = {
  mealDate: '2027-01-11',
  foodIds: ['toast', 'peas'],
  chosenFoodIds: ['toast'],
};

function computeFromSetups(...setups) {
  return computeInsights(
    setups.map((setup) => buildPlate({ ...DEFAULT_SETUP, ...setup })),
    RANGE,
  );
}

test('a range includes both of its ends and no other day', () => {
  const dates = ['2027-01-05', '2027-01-06', '2027-01-12', '2027-01-13'];

  expect(computeFromSetups(...dates.map((mealDate) => ({ mealDate }))).plateCount).toBe(2);
});

test('a plate is in the range of its meal date, although the UTC date is the next', () => {
  expect(
    computeFromSetups({ mealDate: '2027-01-12', time: '18:30', utcOffsetMinutes: -480 }).plateCount,
  ).toBe(1);
});

test('the totals count plates, days, different chosen foods and plates with nothing chosen', () => {
  const insights = computeFromSetups({}, {}, { mealDate: '2027-01-12', chosenFoodIds: [] });

  expect(insights).toMatchObject({
    plateCount: 3,
    plateDayCount: 2,
    dayCount: 7,
    chosenFoodCount: 1,
    emptyPlateCount: 1,
  });
});

test('a food in two sections of one menu counts once', () => {
  const sections = ['Main', 'Side'].map((name) => ({ name, foodIds: ['toast'] }));

  expect(computeFromSetups({ sections }).foods).toMatchObject([
    { offeredCount: 1, chosenCount: 1 },
  ]);
});

test('foods are listed most chosen first, with the date of their last choice', () => {
  const { foods } = computeFromSetups(
    { mealDate: '2027-01-12', chosenFoodIds: [] },
    { mealDate: '2027-01-10' },
    { mealDate: '2027-01-08' },
  );

  expect(foods).toMatchObject([
    { food: { name: 'Toast' }, offeredCount: 3, chosenCount: 2, lastChosenDate: '2027-01-10' },
    { food: { name: 'Peas' }, offeredCount: 3, chosenCount: 0, lastChosenDate: null },
  ]);
});

test('all or some eaten is counted out of the marked plates only', () => {
  const markedSetups = ['all', 'some', 'none'].map((toast) => ({ consumptionStatuses: { toast } }));

  expect(computeFromSetups(...markedSetups, {}).foods[0]).toMatchObject({
    chosenCount: 4,
    markedCount: 3,
    eatenCount: 2,
  });
});

test('a mark from an earlier attempt is ignored for a food that is no longer chosen', () => {
  const { foods } = computeFromSetups({ consumptionStatuses: { peas: 'all' } });

  expect(foods[1]).toMatchObject({ food: { name: 'Peas' }, markedCount: 0, eatenCount: 0 });
});

test('a food has the serving note of its latest plate', () => {
  const plates = [
    buildPlate({ ...DEFAULT_SETUP, time: '18:00' }, [buildFood({ servingNote: 'Triangles' })]),
    buildPlate({ ...DEFAULT_SETUP, time: '07:00' }, [buildFood({ servingNote: 'Squares' })]),
  ];

  expect(computeInsights(plates, RANGE).foods[0].food.servingNote).toBe('Triangles');
});

test('plates are counted by slot', () => {
  expect(computeFromSetups({}, { chosenFoodIds: [] }, { slot: 'breakfast' }).slots).toEqual([
    { slot: 'breakfast', plateCount: 1, emptyPlateCount: 0 },
    { slot: 'dinner', plateCount: 2, emptyPlateCount: 1 },
  ]);
});

test('the notes of the range are listed oldest first', () => {
  const { notes } = computeFromSetups(
    { note: 'Tired' },
    {},
    { mealDate: '2027-01-07', note: 'Loud' },
    { mealDate: '2027-01-05', note: 'Ill' },
  );

  expect(notes).toEqual([
    { mealDate: '2027-01-07', slot: 'dinner', text: 'Loud' },
    { mealDate: '2027-01-11', slot: 'dinner', text: 'Tired' },
  ]);
});
