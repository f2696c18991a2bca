import { expect } from '@playwright/test';
import { buildFood } from '../test/builders';
import { buildRotatedPhoto } from '../test/rotatedPhoto';
import { fillCustomFood } from './fixtures/kitchenActions';
import { getButton } from './fixtures/locators';
import { getPrepareCheckboxes, submitFoods } from './fixtures/menuActions';
import { LONG_TEXT_SETUP } from './fixtures/menuSetups';
import { createSnapshot, readPdfImages } from './fixtures/snapshotActions';
import { test } from './fixtures/test';

const FOODS = [
  { id: 'crackers', textures: ['crunchy'], flavors: ['salty'], servingNote: 'Round, unbroken' },
  { id: 'yogurt-cup', textures: ['smooth'], flavors: ['sweet'] },
];

function buildPlateSetup(mealDate, chosenFoodIds, fields = {}) {
  return { mealDate, foodIds: ['crackers', 'yogurt-cup'], chosenFoodIds, ...fields };
}

const SETUP = {
  subscription: 'active',
  email: 'kim@example.com',
  foods: FOODS,
  plates: [
    buildPlateSetup('2027-01-04', ['crackers'], { consumptionStatuses: { crackers: 'some' } }),
    buildPlateSetup('2027-01-05', ['crackers'], { consumptionStatuses: { crackers: 'none' } }),
    buildPlateSetup('2027-01-08', ['yogurt-cup'], { note: 'Tired after swimming' }),
    buildPlateSetup('2027-01-11', ['crackers']),
    buildPlateSetup('2027-01-11', []),
  ],
};

test('the shared PDF shows the nickname, range, plate count and rates', async ({ openDevice }) => {
  const { pageTexts } = await createSnapshot(await openDevice('phone', SETUP));

  expect(pageTexts[0]).toContain('Sam’s food choices December 14, 2026 to January 12, 2027');
  expect(pageTexts[0]).toContain('5 plates 4 of 30 days with a plate');
  expect(pageTexts[0]).toContain('Texture Crunchy 3 of 5 · 60% Smooth 1 of 5 · 20%');
  expect(pageTexts[0]).toContain('Flavor Salty 3 of 5 · 60% Sweet 1 of 5 · 20%');
});

test('the email is in neither the text nor the metadata', async ({ openDevice }) => {
  const { text, document } = await createSnapshot(await openDevice('phone', SETUP));

  const metadata = await document.getMetadata();
  expect(metadata.info.Title).toBe('Sam’s food choices');
  expect(text + JSON.stringify(metadata)).not.toMatch(/kim|@/i);
});

test('page 1 says what the figures do not mean', async ({ openDevice }) => {
  const { pageTexts } = await createSnapshot(await openDevice('phone', SETUP));

  expect(pageTexts[0]).toContain('Chosen does not mean eaten.');
  expect(pageTexts[0]).toContain('Child Meal Menu is not therapy or medical advice.');
});

test('a food’s row has its serving note, counts, marks and last date', async ({ openDevice }) => {
  const { text } = await createSnapshot(await openDevice('phone', SETUP));

  expect(text).toContain('Crackers Round, unbroken 5 3 1 of 2 Jan 11');
});

test('notes are left out by default', async ({ openDevice }) => {
  const { text } = await createSnapshot(await openDevice('phone', SETUP));

  expect(text).not.toContain('swimming');
});

test('notes are included when the parent turns them on', async ({ openDevice }) => {
  const { text } = await createSnapshot(await openDevice('phone', SETUP), { includesNotes: true });

  expect(text).toContain('Notes from the parent Jan 8, 2027 Dinner Tired after swimming');
});

test('markup and a formula are plain text', async ({ openDevice }) => {
  const foods = [{ id: 'crackers', name: '=1+1' }];

  const { text } = await createSnapshot(
    await openDevice('phone', { ...SETUP, nickname: '<b>Jo</b>', foods }),
  );

  expect(text).toContain('<b>Jo</b>’s food choices');
  expect(text).toContain('=1+1 5 3');
});

test('two long names that differ in the last word are whole', async ({ openDevice }) => {
  const phone = await openDevice('phone', { ...LONG_TEXT_SETUP, subscription: 'active' });

  const { text } = await createSnapshot(phone);

  expect(text).toContain('Crispy breaded dinosaur pieces from the freezer with chicken');
  expect(text).toContain('Crispy breaded dinosaur pieces from the freezer with fish');
});

test('each script that Nunito lacks is drawn with its own glyphs', async ({ openDevice }) => {
  const phone = await openDevice('phone', {
    ...SETUP,
    nickname: 'Zoë 小明',
    foods: [
      { id: 'crackers', name: 'خبز' },
      { id: 'yogurt-cup', name: 'दाल' },
    ],
    plates: [buildPlateSetup('2027-01-11', [], { note: '🙂' })],
  });

  const { text, bytes } = await createSnapshot(phone, { includesNotes: true });

  // Food pictures are square. The others are the nickname twice, the two foods and the note.
  // Missing-glyph boxes or unjoined letters would change their widths.
  const textImages = (await readPdfImages(bytes))
    .map(({ info }) => info)
    .filter(({ width, height }) => width !== height);
  expect(text).toContain('Zoë');
  expect(textImages.map(({ width }) => width)).toEqual([220, 70, 55, 60, 51]);
});

test('a photo with EXIF orientation 6 is upright', async ({ openDevices }) => {
  const { phone, tablet } = await openDevices({ subscription: 'active', foods: ['toast'] });
  await getButton(phone, 'New menu').tap();
  await getButton(phone, 'Add foods to Main').tap();
  await fillCustomFood(phone, 'Kugel', await buildRotatedPhoto());
  await getButton(phone, 'Add to kitchen').tap();
  await getButton(phone, 'Done').tap();
  await phone.page.getByRole('button', { name: /^Send/ }).tap();
  await submitFoods(tablet, ['Kugel']);
  await getPrepareCheckboxes(phone).waitFor();

  const { bytes } = await createSnapshot(phone);

  const { data, info } = (await readPdfImages(bytes)).at(-1);
  const isRedAt = (x, y) => data[(y * info.height + x) * info.width * info.channels] > 128;
  expect([isRedAt(0.25, 0.25), isRedAt(0.75, 0.25), isRedAt(0.25, 0.75)]).toEqual([
    true,
    true,
    false,
  ]);
});

test.describe('with 150 foods', () => {
  const foods = Array.from({ length: 150 }, (_, index) =>
    buildFood({ name: `Food ${100 + index}`, image: { type: 'initials' } }),
  );
  const plates = foods.flatMap(({ id }) => [
    { mealDate: '2026-12-01', foodIds: [id], chosenFoodIds: [] },
    { mealDate: '2027-01-11', chosenFoodIds: [id] },
  ]);

  test('every food has one row', async ({ openDevice }) => {
    const { text } = await createSnapshot(await openDevice('phone', { ...SETUP, foods, plates }));

    expect(text.match(/Food \d+(?= 1 1 – Jan 11)/g)).toEqual(foods.map(({ name }) => name));
  });

  test('page 1 holds 250 lines of questions, foods and what changed', async ({ openDevice }) => {
    const phone = await openDevice('phone', { ...SETUP, foods, plates });

    const { pageTexts } = await createSnapshot(phone, { questions: 'W\n'.repeat(250) });

    expect(pageTexts[0]).toMatch(
      /Questions from the parent( W){250} .*Food 100 .*Continued on page 2.*Newly chosen Food 100, .*Not chosen lately.*Page 1 of \d+$/,
    );
  });
});

for (const [locale, paperName, expectedWidth] of [
  ['en-US', 'Letter', 612],
  ['en-GB', 'A4', 595.28],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test(`the paper is ${paperName}`, async ({ openDevice }) => {
      const { document } = await createSnapshot(await openDevice('phone', SETUP));

      expect((await document.getPage(1)).view[2]).toBe(expectedWidth);
    });
  });
}
