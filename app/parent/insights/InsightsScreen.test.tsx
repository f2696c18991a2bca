import { fireEvent, screen } from '@testing-library/react-native';
import { chooseFoods } from '../../../dev/demo/setUpFamily';
import { renderJournalTab } from '../../../test/journal';
import { DINNER } from '../../../test/meals';
import { pressControl } from '../../../test/screenActions';

function buildPlateSetup(mealDate, chosenFoodId = 'crackers') {
  return { mealDate, foodIds: ['crackers', 'milk'], chosenFoodIds: [chosenFoodId] };
}

const PLATES = [
  ...['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-10'].map((date) => buildPlateSetup(date)),
  buildPlateSetup('2027-01-11', 'milk'),
  buildPlateSetup('2027-01-11', 'milk'),
];

async function pickDate(fieldName, date) {
  await pressControl('radio', 'Custom');
  await pressControl('button', fieldName);
  await fireEvent.changeText(await screen.findByTestId('date-picker'), date);
}

test('a bar shows its rate with both counts', async () => {
  await renderJournalTab('Insights', { plates: PLATES });

  expect(await screen.findByRole('button', { name: /^Crunchy/ })).toHaveTextContent(
    /4 of 6 menus · 67%/,
  );
});

test('pressing a bar lists the foods behind it', async () => {
  await renderJournalTab('Insights', { plates: PLATES });
  await pressControl('radio', 'Temperature');

  await pressControl('button', /^Cold/);

  expect(await screen.findByText('Chosen on 2 of 6 menus')).toBeOnTheScreen();
});

test('7 days leaves out earlier plates', async () => {
  await renderJournalTab('Insights', { plates: PLATES });

  await pressControl('radio', '7 days');

  expect(
    await screen.findByText('3 plates on 2 of 7 days · 2 different foods chosen'),
  ).toBeOnTheScreen();
});

test('a custom range takes its start from the date picker', async () => {
  await renderJournalTab('Insights', { plates: PLATES });

  await pickDate(/^From /, '2027-01-11');

  expect(await screen.findByText('2 plates on 1 of 2 days · 1 food chosen')).toBeOnTheScreen();
});

test('an end date before the start date moves the start date', async () => {
  await renderJournalTab('Insights', { plates: PLATES });

  await pickDate(/^To /, '2026-11-01');

  expect(await screen.findByRole('button', { name: 'From November 1, 2026' })).toBeOnTheScreen();
});

test('the weekly chart has a text equivalent', async () => {
  await renderJournalTab('Insights', { plates: PLATES });

  const chart = await screen.findByRole('img', { name: /^Crunchy/ });

  expect(chart).toHaveAccessibleName(
    /Dec 30 to Jan 5: chosen on 3 of 3 menus, 100%\. Jan 6 to Jan 12: chosen on 1 of 3 menus, 33%$/,
  );
});

test('a newly chosen food is listed with its date', async () => {
  await renderJournalTab('Insights', { plates: PLATES });

  await pressControl('radio', '7 days');

  expect(await screen.findByText('Chosen on Jan 11, 2027')).toBeOnTheScreen();
});

test('two plates are too few for a rate', async () => {
  await renderJournalTab('Insights', { plates: PLATES.slice(0, 2) });

  expect(await screen.findByText('Too few menus for a rate')).toBeOnTheScreen();
});

test('the first answer replaces the empty state while Insights is open', async () => {
  const { child } = await renderJournalTab('Insights', { sentMenu: DINNER });
  await screen.findByRole('heading', { name: 'No plates in this range yet' });

  await chooseFoods(child, ['toast']);

  expect(await screen.findByText('1 plate on 1 of 30 days · 1 food chosen')).toBeOnTheScreen();
});

test('without a subscription Insights says that the plates are safe', async () => {
  await renderJournalTab('Insights', { plates: PLATES, subscription: 'none' });

  expect(await screen.findByText(/Your 6 plates are safe/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '30 days' })).toBeNull();
});
