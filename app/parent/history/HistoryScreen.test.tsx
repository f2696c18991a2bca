import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderJournalTab } from '../../../test/journal';

const PLATES = [
  { mealDate: '2026-11-11', slot: 'breakfast', time: '07:20', chosenFoodIds: ['pancakes'] },
  { mealDate: '2026-11-11', foodIds: ['toast', 'peas'], chosenFoodIds: [], note: 'Tired' },
];

function waitForMealNames(expectedNames) {
  return waitFor(() => {
    const cards = screen.getAllByRole('button', { name: /^(Breakfast|Dinner), / });
    expect(cards.map((card) => card.props.accessibilityLabel.split(',')[0])).toEqual(expectedNames);
  });
}

async function searchFor(text) {
  await userEvent.press(await screen.findByRole('button', { name: 'Search plates' }));
  await userEvent.paste(await screen.findByRole('searchbox'), text);
}

test('the latest plate of a day comes first', async () => {
  await renderJournalTab('History', { plates: PLATES });

  await waitForMealNames(['Dinner', 'Breakfast']);
});

test('a plate with nothing chosen lists what was offered', async () => {
  await renderJournalTab('History', { plates: PLATES });

  expect(await screen.findByRole('button', { name: /^Dinner, / })).toHaveAccessibleName(
    /Nothing chosen this time\. Offered: Toast, Peas\. Note: Tired$/,
  );
});

test('the meal filter keeps the plates of one slot', async () => {
  await renderJournalTab('History', { plates: PLATES });

  await userEvent.press(await screen.findByRole('radio', { name: 'Breakfast' }));

  await waitForMealNames(['Breakfast']);
});

test('a search keeps the plates with the food', async () => {
  await renderJournalTab('History', { plates: PLATES });

  await searchFor('pea');

  await waitForMealNames(['Dinner']);
});

test('a search with no match offers to show all plates', async () => {
  await renderJournalTab('History', { plates: PLATES });
  await searchFor('sushi');

  await userEvent.press(await screen.findByRole('button', { name: 'Show all plates' }));

  await waitForMealNames(['Dinner', 'Breakfast']);
});

test('a failed read can be tried again', async () => {
  const { phone } = await renderJournalTab('History', { plates: PLATES });
  phone.services.databases.setFailingOperations(['read']);
  await userEvent.press(await screen.findByRole('radio', { name: 'Dinner' }));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  phone.services.databases.setFailingOperations([]);

  await userEvent.press(retryButton);

  await waitForMealNames(['Dinner']);
});

test('an empty journal has its own state', async () => {
  await renderJournalTab('History', {});

  expect(await screen.findByRole('heading', { name: 'No plates yet' })).toBeOnTheScreen();
});

test('a plate whose chosen food ran out does not say that nothing was chosen', async () => {
  const plates = [{ ...PLATES[1], chosenFoodIds: ['toast'], unavailableFoodIds: ['toast'] }];

  await renderJournalTab('History', { plates });

  expect(await screen.findByRole('button', { name: /^Dinner, / })).toHaveAccessibleName(
    /What was chosen ran out\. Offered: Peas\./,
  );
});
