import { buildPlate } from '../../../dev/demo/buildPlate';
import { buildFood } from '../../../test/builders';
import { computeInsights } from '../../../test/insights';

const RANGE = { startDate: '2026-12-30', endDate: '2027-01-12' };
const CRUNCHY_IDS = ['toast', 'crackers', 'carrot'];
const FOODS = [
  ...['Toast', 'Crackers', 'Carrot'].map((name) => buildFood({ name, textures: ['crunchy'] })),
  buildFood({
    name: 'Banana',
    textures: ['soft'],
    flavors: ['sweet', 'mild'],
    temperature: 'room',
    color: 'yellow',
  }),
];

function buildPlates(count, setup, foods = FOODS) {
  const defaults = { mealDate: '2027-01-11', foodIds: [...CRUNCHY_IDS, 'banana'] };
  return Array.from({ length: count }, () => buildPlate({ ...defaults, ...setup }, foods));
}

function computeRates(...plateLists) {
  return computeInsights(plateLists.flat(), RANGE).rates;
}

test('a rate counts plates, however many foods with the tag each one offers', () => {
  const rates = computeRates(
    buildPlates(6, { chosenFoodIds: ['toast'] }),
    buildPlates(4, { chosenFoodIds: ['banana'] }),
  );

  expect(rates.textures).toMatchObject([
    { tag: 'crunchy', chosenCount: 6, offeredCount: 10, percent: 60 },
    { tag: 'soft', chosenCount: 4, offeredCount: 10, percent: 40 },
  ]);
});

test('one menu with three crunchy foods gives no crunchy rate', () => {
  expect(
    computeRates(buildPlates(1, { foodIds: CRUNCHY_IDS, chosenFoodIds: ['toast'] })).textures,
  ).toEqual([]);
});

test('a tag has a rate from its third plate', () => {
  const rates = computeRates(
    buildPlates(2, { chosenFoodIds: ['toast'] }),
    buildPlates(1, { foodIds: ['toast'], chosenFoodIds: ['toast'] }),
  );

  expect(rates.textures.map((rate) => rate.tag)).toEqual(['crunchy']);
});

test('two chosen foods with one tag count as one plate', () => {
  const [crunchy] = computeRates(buildPlates(3, { chosenFoodIds: ['toast', 'carrot'] })).textures;

  expect(crunchy).toMatchObject({ chosenCount: 3, offeredCount: 3 });
});

test('a plate with nothing chosen counts as offered', () => {
  const rates = computeRates(
    buildPlates(2, { chosenFoodIds: ['toast'] }),
    buildPlates(1, { chosenFoodIds: [] }),
  );

  expect(rates.textures[0]).toMatchObject({ chosenCount: 2, offeredCount: 3, percent: 67 });
});

test('a food that ran out does not count as offered', () => {
  const rates = computeRates(
    buildPlates(3, { chosenFoodIds: ['banana'] }),
    buildPlates(2, { chosenFoodIds: ['toast'], unavailableFoodIds: ['banana'] }),
  );

  expect(rates.textures[0]).toMatchObject({ tag: 'soft', chosenCount: 3, offeredCount: 3 });
});

test('flavor, temperature and color have rates, highest first', () => {
  expect(computeRates(buildPlates(3, { chosenFoodIds: ['toast'] }))).toMatchObject({
    flavors: [
      { tag: 'mild', percent: 100 },
      { tag: 'sweet', percent: 0 },
    ],
    temperature: [
      { tag: 'warm', percent: 100 },
      { tag: 'room', percent: 0 },
    ],
    color: [
      { tag: 'brown', percent: 100 },
      { tag: 'yellow', percent: 0 },
    ],
  });
});

test('a retagged food is behind a rate only for the plates on which it had the tag', () => {
  const setup = { foodIds: ['toast', 'banana'], chosenFoodIds: ['toast'] };
  const softToast = buildFood({ name: 'Toast', textures: ['soft'] });

  const rates = computeRates(buildPlates(3, setup), buildPlates(1, setup, [softToast, ...FOODS]));

  expect(rates.textures.find((rate) => rate.tag === 'soft').foods).toMatchObject([
    { food: { name: 'Toast' }, chosenCount: 1, offeredCount: 1 },
    { food: { name: 'Banana' }, chosenCount: 0, offeredCount: 4 },
  ]);
});

test('a week has its own counts, and a rate from its third plate', () => {
  const rates = computeRates(
    buildPlates(2, { mealDate: '2027-01-05', chosenFoodIds: ['toast'] }),
    buildPlates(3, { mealDate: '2027-01-06', chosenFoodIds: ['toast'] }),
    buildPlates(1, { mealDate: '2027-01-12', chosenFoodIds: ['banana'] }),
  );

  expect(rates.textures[0].weeks).toMatchObject([
    { endDate: '2027-01-05', chosenCount: 2, offeredCount: 2, percent: null },
    { endDate: '2027-01-12', chosenCount: 3, offeredCount: 4, percent: 75 },
  ]);
});
