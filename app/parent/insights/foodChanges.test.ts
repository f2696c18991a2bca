import { buildPlate } from '../../../dev/demo/buildPlate';
import { computeInsights } from '../../../test/insights';

/** Its 90 days of lookback begin on 2026-10-08. */
const RANGE = { startDate: '2027-01-06', endDate: '2027-01-12' };

/** Each plate offers peas beside toast. chosenFoodId null is a plate with nothing chosen. */
function buildOffers(mealDate, chosenFoodId, count = 1) {
  const setup = {
    mealDate,
    foodIds: ['peas', 'toast'],
    chosenFoodIds: chosenFoodId ? [chosenFoodId] : [],
  };
  return Array.from({ length: count }, () => buildPlate(setup));
}

/** Returns the date with which listName holds peas, or undefined. */
function findPeasDate(listName, ...plateLists) {
  const changes = computeInsights(plateLists.flat(), RANGE)[listName];
  return changes.find(({ food }) => food.id === 'peas')?.date;
}

describe('newly chosen', () => {
  const choicesInRange = [
    ...buildOffers('2027-01-06', 'peas'),
    ...buildOffers('2027-01-09', 'peas'),
  ];

  test('lists a food that was offered but not chosen 90 days before the range', () => {
    expect(findPeasDate('newlyChosen', buildOffers('2026-10-08', 'toast'), choicesInRange)).toBe(
      '2027-01-06',
    );
  });

  test('omits a food that was last offered 91 days before the range', () => {
    expect(
      findPeasDate('newlyChosen', buildOffers('2026-10-07', 'toast'), choicesInRange),
    ).toBeUndefined();
  });

  test('omits a food that was chosen before the range', () => {
    const earlierPlates = [
      ...buildOffers('2026-12-01', 'peas'),
      ...buildOffers('2027-01-05', 'toast'),
    ];

    expect(findPeasDate('newlyChosen', earlierPlates, choicesInRange)).toBeUndefined();
  });
});

describe('not chosen lately', () => {
  const earlierChoice = buildOffers('2026-12-01', 'peas');

  test('lists a food that was chosen earlier but not in its last 5 offers', () => {
    expect(
      findPeasDate('notChosenLately', earlierChoice, buildOffers('2027-01-07', 'toast', 5)),
    ).toBe('2026-12-01');
  });

  test('does not count a plate with nothing chosen as the fifth offer', () => {
    const offers = [...buildOffers('2027-01-07', 'toast', 4), ...buildOffers('2027-01-08', null)];

    expect(findPeasDate('notChosenLately', earlierChoice, offers)).toBeUndefined();
  });

  test('omits a food that was chosen again', () => {
    const offers = [...buildOffers('2027-01-07', 'toast', 5), ...buildOffers('2027-01-08', 'peas')];

    expect(findPeasDate('notChosenLately', earlierChoice, offers)).toBeUndefined();
  });

  test('omits a food that was never chosen', () => {
    expect(findPeasDate('notChosenLately', buildOffers('2027-01-07', 'toast', 6))).toBeUndefined();
  });
});
