import { createDraft, findContentError, resolveDraft } from './menuDraft';

const TUESDAY_EVENING = new Date(2027, 0, 12, 17).getTime();
const WEDNESDAY_MORNING = new Date(2027, 0, 13, 7).getTime();

function buildContent({ title = 'Dinner', name = 'Main', foodIds = ['toast'] }) {
  return { title, slot: 'dinner', sections: [{ id: 'main', name, pickLimit: 1, foodIds }] };
}

test('a blank title falls back to the default', () => {
  const draft = { ...createDraft(), title: '  ' };

  expect(resolveDraft(draft, TUESDAY_EVENING).content.title).toBe('Tuesday dinner');
});

test('a draft for tomorrow is for today on the next morning', () => {
  const draft = { ...createDraft(), mealDate: '2027-01-13' };

  expect(resolveDraft(draft, TUESDAY_EVENING).mealDay).toBe('tomorrow');
  expect(resolveDraft(draft, WEDNESDAY_MORNING).mealDay).toBe('today');
});

test.each([
  ['no food', { foodIds: [] }, 'Add at least one food first.'],
  ['a title of 41 characters', { title: 'a'.repeat(41) }, 'Check the menu’s name first.'],
  ['a blank section name', { name: '' }, 'Check the section names first.'],
])('a menu with %s has an error', (_description, fields, expectedError) => {
  expect(findContentError(buildContent(fields))).toBe(expectedError);
});
