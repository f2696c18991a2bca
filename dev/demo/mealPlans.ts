import type { Category } from '@child-meal-menu/catalog/library';
import type { MealSlot } from '@child-meal-menu/contracts/menu';

interface SectionPlan {
  name: string;
  pickLimit: number;
  foodCount: number;
  categories: Category[];
}

export interface MealPlan {
  slot: MealSlot;
  hour: string;
  sections: SectionPlan[];
  notes: string[];
}

const MAIN: SectionPlan = { name: 'Main', pickLimit: 1, foodCount: 3, categories: ['mains'] };
const DRINK: SectionPlan = { name: 'Drink', pickLimit: 1, foodCount: 2, categories: ['drinks'] };
const SNACK: SectionPlan = {
  name: 'Snack',
  pickLimit: 1,
  foodCount: 3,
  categories: ['snacks', 'fruit', 'dairy', 'sweets'],
};

/** The meals that a generated day can have, in time order. */
export const MEAL_PLANS: MealPlan[] = [
  {
    slot: 'breakfast',
    hour: '07',
    sections: [
      { ...MAIN, categories: ['breakfast', 'dairy'] },
      { name: 'Fruit', pickLimit: 1, foodCount: 2, categories: ['fruit'] },
      DRINK,
    ],
    notes: ['Slept badly.', 'Chose right away.', 'Ate on the sofa, under a blanket.'],
  },
  {
    slot: 'school',
    hour: '08',
    sections: [
      { ...MAIN, foodCount: 2 },
      { ...SNACK, pickLimit: 2 },
    ],
    notes: ['Ate in the quiet room today.', 'Substitute teacher.', 'Helped to pack it.'],
  },
  {
    slot: 'snack',
    hour: '15',
    sections: [SNACK],
    notes: ['Very hungry this afternoon.', 'In the car, on the way to Grandma’s.'],
  },
  {
    slot: 'dinner',
    hour: '17',
    sections: [
      MAIN,
      {
        name: 'Side',
        pickLimit: 2,
        foodCount: 3,
        categories: ['sides', 'vegetables', 'fruit', 'snacks', 'dips'],
      },
      DRINK,
    ],
    notes: [
      'Tired after swimming.',
      'Visitors at the table, so it was loud.',
      'Asked for the divided plate.',
      'Stayed at the table the whole time.',
    ],
  },
  { slot: 'snack', hour: '19', sections: [SNACK, DRINK], notes: ['Has a cold.'] },
];
