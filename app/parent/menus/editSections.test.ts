import { addSection, moveItem } from './editSections';

function buildSections(names) {
  return names.map((name) => ({ id: name, name, pickLimit: 1, foodIds: [] }));
}

test('a new section takes the first suggested name that is free', () => {
  expect(addSection(buildSections(['Main', ' side '])).at(-1).name).toBe('Drink');
});

test('a seventh section is not added', () => {
  expect(addSection(buildSections(['A', 'B', 'C', 'D', 'E', 'F']))).toHaveLength(6);
});

test('moving an item keeps the order of the others', () => {
  expect(moveItem(['a', 'b', 'c'], 2, 0)).toEqual(['c', 'a', 'b']);
});
