import { getDefaultSlot, getDefaultTitle, getUniqueTitle } from './menuDefaults';

test.each([
  [7, 'breakfast'],
  [10, 'snack'],
  [12, 'lunch'],
  [15, 'snack'],
  [17, 'dinner'],
  [21, 'snack'],
])('the default slot at %i:00 is %s', (hour, expectedSlot) => {
  expect(getDefaultSlot(new Date(2027, 0, 12, hour).getTime())).toBe(expectedSlot);
});

test('the default title names the weekday of the meal', () => {
  expect(getDefaultTitle('school', '2027-01-13')).toBe('Wednesday lunchbox');
});

test('a title in use gets the lowest free number', () => {
  expect(getUniqueTitle('Dinner', ['Dinner', 'Dinner 2'])).toBe('Dinner 3');
});

test('a numbered title stays within 40 code points', () => {
  const title = '🙂'.repeat(40);

  expect(getUniqueTitle(title, [title])).toBe(`${'🙂'.repeat(38)} 2`);
});
