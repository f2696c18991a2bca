import { buildFood } from '../../../test/builders';
import { toggleFoodTag, validateFoodOverride } from './foodOverride';

test('outer spaces are trimmed from the name and the serving note', () => {
  const result = validateFoodOverride(buildFood({ name: ' Toast ', servingNote: ' No crusts ' }));

  expect(result.override).toMatchObject({ name: 'Toast', servingNote: 'No crusts' });
});

test.each([
  ['name', ' ', 'Type a name for this food.'],
  ['name', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ['servingNote', 'a'.repeat(121), 'Use 120 characters or fewer.'],
])('an invalid %s gets an error of its own', (field, text, expected) => {
  expect(validateFoodOverride(buildFood({ [field]: text })).errors).toEqual({ [field]: expected });
});

test('a second texture is added to the first', () => {
  const food = buildFood({ textures: ['crunchy'] });

  expect(toggleFoodTag(food, 'textures', 'mixed').textures).toEqual(['crunchy', 'mixed']);
});

test('a second temperature replaces the first', () => {
  const food = buildFood({ temperature: 'warm' });

  expect(toggleFoodTag(food, 'temperature', 'cold').temperature).toBe('cold');
});

test('toggling the current color clears it', () => {
  expect(toggleFoodTag(buildFood({ color: 'red' }), 'color', 'red').color).toBeNull();
});
