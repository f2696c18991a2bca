import { findSelectionError } from '@child-meal-menu/contracts/choice';
import * as v from 'valibot';
import { PlateSchema } from '../../app/parent/journal/plate';
import { computeInsights } from '../../test/insights';
import { DEMO_FAMILY } from './demoFamily';
import { generatePlates } from './generatePlates';
import { listKitchenFoods } from './seedKitchen';

const LAST_30_DAYS = { startDate: '2026-12-14', endDate: '2027-01-12' };

function generateDemoPlates() {
  return generatePlates(DEMO_FAMILY.generatedPlates, listKitchenFoods(DEMO_FAMILY), '2027-01-12');
}

test('every generated plate is one that the app could have recorded', () => {
  const plates = v.parse(v.array(PlateSchema), generateDemoPlates());

  expect(plates.map(({ menu, choice }) => findSelectionError(menu, choice.selections))).toEqual(
    Array(170).fill(null),
  );
});

test('one seed gives the same insights every time', () => {
  expect(computeInsights(generateDemoPlates(), LAST_30_DAYS)).toEqual(
    computeInsights(generateDemoPlates(), LAST_30_DAYS),
  );
});

test('the demo family has two newly chosen foods, and one not chosen lately', () => {
  expect(computeInsights(generateDemoPlates(), LAST_30_DAYS)).toMatchObject({
    newlyChosen: [{ food: { id: 'cheese-pizza' } }, { food: { id: 'strawberries' } }],
    notChosenLately: [{ food: { id: 'yogurt-cup' } }],
  });
});
