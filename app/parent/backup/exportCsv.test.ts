import Papa from 'papaparse';
import { buildPlate } from '../../../dev/demo/buildPlate';
import { buildFood } from '../../../test/builders';
import { openJournal } from '../../../test/journal';
import { createTestServices } from '../../../test/testDevice';
import { exportCsv } from './exportCsv';

const PLATE = { mealDate: '2027-01-11', chosenFoodIds: ['toast'] };

async function createCsv(plateSetups, foodName = 'Toast') {
  const foods = [buildFood({ id: 'toast', name: foodName })];
  const store = await openJournal(plateSetups.map((setup) => buildPlate(setup, foods)));
  const services = createTestServices();
  await exportCsv({ store, services }, 'plates.csv');
  return Buffer.from(await services.files.readFile('plates.csv'));
}

function parseRows(csv) {
  return Papa.parse(csv.toString(), { header: true, skipEmptyLines: true }).data;
}

test('a plate is one row, at the time of day where it was answered', async () => {
  const csv = await createCsv([
    {
      mealDate: '2027-01-11',
      time: '18:30',
      utcOffsetMinutes: -480,
      title: 'Monday dinner',
      foodIds: ['toast', 'milk', 'peas'],
      chosenFoodIds: ['toast', 'milk'],
      consumptionStatuses: { milk: 'some' },
      note: 'Said "more",\nthen left',
    },
  ]);

  expect(parseRows(csv)).toEqual([
    {
      Date: '2027-01-11',
      Time: '18:30',
      Meal: 'Dinner',
      Menu: 'Monday dinner',
      Chosen: 'Toast; Milk',
      'Also offered': 'Peas',
      'Ate it': '',
      'Ate some': 'Milk',
      'Not this time': '',
      Note: 'Said "more",\nthen left',
    },
  ]);
});

test('rows are oldest first across months', async () => {
  const dates = ['2027-01-11', '2026-11-30', '2027-01-02'];

  const csv = await createCsv(dates.map((mealDate) => ({ ...PLATE, mealDate })));

  expect(parseRows(csv).map((row) => row.Date)).toEqual(['2026-11-30', '2027-01-02', '2027-01-11']);
});

test('non-Latin names are UTF-8 after a byte order mark', async () => {
  const csv = await createCsv([PLATE], 'خبز दाल 小 🙂');

  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseRows(csv)[0].Chosen).toBe('خبز दाल 小 🙂');
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['=1+1\n+2', "'=1+1\n+2"],
])('the food %j stays text', async (foodName, expectedCell) => {
  expect(parseRows(await createCsv([PLATE], foodName))[0].Chosen).toBe(expectedCell);
});
