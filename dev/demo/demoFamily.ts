import type { FamilySetup } from './FamilySetup';

export const DEMO_FAMILY: FamilySetup = {
  nickname: 'Sam',
  subscription: 'trial',
  generatedPlates: { count: 170, dayCount: 100, seed: 63 },
  foods: [
    { id: 'chicken-nuggets', servingNote: 'Blue bag, oven, no sauce' },
    { id: 'cheese-pizza', servingNote: 'Thin crust, cut in squares' },
    { id: 'mac-and-cheese', servingNote: 'Boxed, in the blue bowl' },
    { id: 'fish-sticks', servingNote: 'Extra crispy' },
    { id: 'pancakes', servingNote: 'Syrup on the side' },
    { id: 'toast', servingNote: 'White bread, no crusts' },
    { id: 'apple-slices', servingNote: 'Cut thin' },
    { id: 'strawberries', servingNote: 'Tops off' },
    { id: 'peas', servingNote: 'In their own bowl' },
    { id: 'crackers', servingNote: 'Round ones, none broken' },
    { id: 'yogurt-cup', servingNote: 'Smooth, with the small spoon' },
    { id: 'milk', servingNote: 'Green cup' },
  ],
  savedMenus: [
    {
      title: 'Weeknight dinner',
      slot: 'dinner',
      sections: [
        { name: 'Main', foodIds: ['chicken-nuggets', 'mac-and-cheese', 'fish-sticks'] },
        {
          name: 'Side',
          pickLimit: 2,
          foodIds: ['apple-slices', 'peas', 'crackers', 'strawberries'],
        },
        { name: 'Drink', foodIds: ['milk'] },
      ],
    },
    {
      title: 'Mornings',
      slot: 'breakfast',
      sections: [
        { name: 'Main', foodIds: ['pancakes', 'toast', 'yogurt-cup'] },
        { name: 'Fruit', foodIds: ['strawberries', 'apple-slices'] },
        { name: 'Drink', foodIds: ['milk'] },
      ],
    },
    {
      title: 'Lunchbox',
      slot: 'school',
      sections: [
        { name: 'Main', foodIds: ['cheese-pizza', 'chicken-nuggets'] },
        {
          name: 'Snacks',
          pickLimit: 2,
          foodIds: ['crackers', 'strawberries', 'apple-slices', 'yogurt-cup'],
        },
      ],
    },
  ],
};
