import { buildPlate } from '../../../dev/demo/buildPlate';
import { buildFood } from '../../../test/builders';
import { fillKitchenItem, fillMenuTemplate, fillPlate } from './mergeRecords';

const PHOTO = { type: 'photo', photoId: 'restored' };

function buildItem(fields) {
  return { id: 'toast', food: buildFood(fields), addedAt: 1, isOutOfStock: false };
}

function buildTemplate(foodIds) {
  return { id: 'menu', title: 'Mornings', sections: [{ id: 'main', foodIds }] };
}

test.each([
  [{ servingNote: '' }, { servingNote: 'No crusts' }],
  [{ image: { type: 'initials' } }, { image: PHOTO }],
  [{ image: { type: 'library', libraryId: 'toast' } }, { image: PHOTO }],
  [
    { textures: [], flavors: [] },
    { textures: ['soft'], flavors: ['sweet'] },
  ],
  [
    { temperature: null, color: null },
    { temperature: 'cold', color: 'red' },
  ],
])('a food with the empty %j takes %j', (stored, restored) => {
  expect(fillKitchenItem(buildItem(stored), buildItem(restored)).food).toMatchObject(restored);
});

test.each([
  [
    { id: 'toast', name: 'Toast' },
    { id: 'toast', name: 'Bread' },
  ],
  [{ servingNote: 'Triangles' }, { servingNote: 'No crusts' }],
  [{ image: { type: 'photo', photoId: 'stored' } }, { image: PHOTO }],
  [{ image: { type: 'library', libraryId: 'bagel' } }, { image: PHOTO }],
  [
    { textures: ['chewy'], color: 'white' },
    { textures: ['soft'], color: 'red' },
  ],
])('a food keeps %j against %j', (stored, restored) => {
  expect(fillKitchenItem(buildItem(stored), buildItem(restored)).food).toMatchObject(stored);
});

test('a plate takes the marks of unmarked foods only', () => {
  const plate = buildPlate({ mealDate: '2027-01-11', chosenFoodIds: ['toast', 'milk'] });

  const { consumptionStatuses } = fillPlate(
    { ...plate, consumptionStatuses: { toast: 'none' } },
    { ...plate, consumptionStatuses: { toast: 'all', milk: 'some' } },
  );

  expect(consumptionStatuses).toEqual({ toast: 'none', milk: 'some' });
});

test.each([
  [[], ['toast']],
  [['milk'], ['milk']],
])('a saved menu’s section with the foods %j ends with %j', (foodIds, expectedIds) => {
  const { sections } = fillMenuTemplate(buildTemplate(foodIds), buildTemplate(['toast']));

  expect(sections[0].foodIds).toEqual(expectedIds);
});
