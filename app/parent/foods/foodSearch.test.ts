import { getLibraryFood, LIBRARY } from '@child-meal-menu/catalog/library';
import { buildFood } from '../../../test/builders';
import { searchFoods } from './foodSearch';

const libraryFoods = LIBRARY.map(({ food }) => food);

function buildCustomFoods(...names) {
  return names.map((name, index) => buildFood({ id: `custom-${index}`, name }));
}

function findNames(foods, query) {
  return searchFoods(foods, { text: '', tags: [], ...query }).map((food) => food.name);
}

describe('text', () => {
  test.each([
    ['creme', 'Crème'],
    [' JALAPENO ', 'Jalapeño'],
    ['rugbrod', 'Rugbrød'],
    ['cre\u0300me', 'Crème'],
    ["nana's", 'Nana’s soup'],
    ['nanas', 'Nana’s soup'],
  ])('"%s" finds %s, whatever the case, accents and punctuation', (text, expected) => {
    const foods = buildCustomFoods('Crème', 'Jalapeño', 'Rugbrød', 'Nana’s soup');

    expect(findNames(foods, { text })).toEqual([expected]);
  });

  test.each([
    ['خبز', 'خبز'],
    ['दाल', 'दाल'],
    ['饺子', '猪肉饺子'],
  ])('"%s" finds a name in its own script', (text, expected) => {
    expect(findNames(buildCustomFoods('خبز', 'दाल', '猪肉饺子'), { text })).toEqual([expected]);
  });

  test.each([
    ['cherry', 'Cherries'],
    ['berries', 'Berry'],
    ['peaches', 'Peach'],
    ['tomatoes', 'Tomato'],
    ['cookies', 'Cookie'],
    ['eggs', 'Egg'],
    ['fry', 'Fries'],
  ])('"%s" finds its singular or plural, %s', (text, name) => {
    expect(findNames(buildCustomFoods(name, 'Milk'), { text })).toEqual([name]);
  });

  test('"and" finds a name with an ampersand', () => {
    const foods = buildCustomFoods('Rice & beans', 'Milk');

    expect(findNames(foods, { text: 'rice and beans' })).toEqual(['Rice & beans']);
  });

  test('words match in any order', () => {
    const foods = buildCustomFoods('Apple slices', 'Banana slices');

    expect(findNames(foods, { text: 'slices apple' })).toEqual(['Apple slices']);
  });

  test('a long word matches inside a compound word', () => {
    const foods = buildCustomFoods('Strawberries', 'Milk');

    expect(findNames(foods, { text: 'berry' })).toEqual(['Strawberries']);
  });

  test('a short word matches only the start of a word', () => {
    expect(findNames(buildCustomFoods('Rice', 'Ice pop'), { text: 'ice' })).toEqual(['Ice pop']);
  });

  test('blank text keeps every food in its order', () => {
    expect(findNames(buildCustomFoods('Toast', 'Milk'), { text: '  ' })).toEqual(['Toast', 'Milk']);
  });

  test.each([
    ['fish fingers', 'Fish sticks'],
    ['crisps', 'Potato chips'],
    ['mac & cheese', 'Mac and cheese'],
    ['PB&J', 'Peanut butter and jelly'],
  ])('the first library result for "%s" is %s', (text, expected) => {
    expect(findNames(libraryFoods, { text })[0]).toBe(expected);
  });

  test('a renamed library food is found by its library name', () => {
    const food = { ...getLibraryFood('broccoli'), name: 'Dino trees' };

    expect(findNames([food], { text: 'broccoli' })).toEqual(['Dino trees']);
  });

  test('a name match ranks before a synonym match', () => {
    const foods = ['french-fries', 'potato-chips'].map(getLibraryFood);

    expect(findNames(foods, { text: 'chips' })).toEqual(['Potato chips', 'French fries']);
  });

  test('a whole word ranks before part of a word', () => {
    expect(findNames(buildCustomFoods('Peach', 'Peas'), { text: 'pea' })).toEqual([
      'Peas',
      'Peach',
    ]);
  });
});

describe('tags', () => {
  const foods = [
    buildFood({ name: 'Carrot sticks', textures: ['crunchy'], temperature: 'cold' }),
    buildFood({ name: 'Pretzel sticks', textures: ['crunchy'], temperature: 'room' }),
    buildFood({ name: 'Yogurt', textures: ['smooth'], temperature: 'cold' }),
    buildFood({ name: 'Untagged', textures: [], temperature: null }),
  ];

  test('tags of one group are alternatives', () => {
    expect(findNames(foods, { tags: ['crunchy', 'smooth'] })).toEqual([
      'Carrot sticks',
      'Pretzel sticks',
      'Yogurt',
    ]);
  });

  test('tags of different groups must all match', () => {
    expect(findNames(foods, { tags: ['crunchy', 'cold'] })).toEqual(['Carrot sticks']);
  });

  test('tags and text must both match', () => {
    expect(findNames(foods, { text: 'sticks', tags: ['cold'] })).toEqual(['Carrot sticks']);
  });
});
