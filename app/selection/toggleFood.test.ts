import { toggleFood } from './toggleFood';

test('a food below the limit is selected after the earlier picks', () => {
  expect(toggleFood(['toast'], 'peas', 2)).toEqual({
    status: 'selected',
    foodIds: ['toast', 'peas'],
  });
});

test('a selected food is deselected, also at the limit', () => {
  expect(toggleFood(['toast', 'peas'], 'toast', 2)).toEqual({
    status: 'deselected',
    foodIds: ['peas'],
  });
});

test('a limit of 1 does not swap the pick', () => {
  expect(toggleFood(['toast'], 'peas', 1)).toEqual({ status: 'limitReached' });
});
