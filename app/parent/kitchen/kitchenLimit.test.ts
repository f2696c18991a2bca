import { getLockedFoodIds } from './kitchenLimit';

const items = [
  { id: 'toast', addedAt: 3 },
  { id: 'milk', addedAt: 1 },
  { id: 'peas', addedAt: 2 },
];

test('the foods added last are locked', () => {
  expect([...getLockedFoodIds(items, 2)]).toEqual(['toast']);
});

test.each([3, Infinity])('no food is locked within a limit of %d', (kitchenLimit) => {
  expect([...getLockedFoodIds(items, kitchenLimit)]).toEqual([]);
});

test('foods added at the same time are ordered by id', () => {
  const simultaneousItems = items.map((item) => ({ ...item, addedAt: 1 }));

  expect([...getLockedFoodIds(simultaneousItems, 1)]).toEqual(['peas', 'toast']);
});
