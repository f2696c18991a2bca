import { screen, userEvent } from '@testing-library/react-native';
import { renderJournalTab } from '../../../test/journal';
import { readPlates } from '../../../test/meals';
import { closeApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { restartDevice } from '../../../test/testDevice';

const PLATE = { mealDate: '2027-01-11', foodIds: ['toast', 'peas'], chosenFoodIds: ['toast'] };

async function openPlate(fields = {}) {
  const { phone } = await renderJournalTab('History', { plates: [{ ...PLATE, ...fields }] });
  await pressButton(/^Dinner, /);
  await screen.findByLabelText('Note');
  return phone;
}

function enterNote(text) {
  return userEvent.paste(screen.getByLabelText('Note'), text);
}

async function readPlatesAfterRestart(phone) {
  await closeApp(phone);
  return readPlates(await restartDevice(phone));
}

test('a food that ran out says so', async () => {
  await openPlate({ unavailableFoodIds: ['peas'] });

  expect(screen.getByText('Ran out')).toBeOnTheScreen();
});

test('a note is kept when the app closes with the plate still open', async () => {
  const phone = await openPlate();

  await enterNote(' Tired 🙂 ');

  expect(await readPlatesAfterRestart(phone)).toMatchObject([{ note: 'Tired 🙂' }]);
});

test('History shows a new note after going back', async () => {
  await openPlate();
  await enterNote('Tired');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Note: Tired$/ })).toBeOnTheScreen();
});

test('going back with a note that is too long asks first', async () => {
  await openPlate();
  await enterNote('a'.repeat(501));
  await screen.findByText('Use 500 characters or fewer.');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

test('a note whose save failed can be saved again', async () => {
  const phone = await openPlate();
  phone.services.databases.setFailingOperations(['write']);
  await enterNote('Tired');
  await screen.findByText('Couldn’t save this note.');
  phone.services.databases.setFailingOperations([]);

  await pressButton('Try again');

  expect(await readPlatesAfterRestart(phone)).toMatchObject([{ note: 'Tired' }]);
});

test('a mark replaces the previous mark of the food', async () => {
  const phone = await openPlate({ consumptionStatuses: { toast: 'all' } });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Ate some: Toast' }));

  expect((await readPlatesAfterRestart(phone))[0].consumptionStatuses).toEqual({ toast: 'some' });
});

test('pressing the selected mark clears it', async () => {
  const phone = await openPlate({ consumptionStatuses: { toast: 'all' } });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Ate it: Toast', checked: true }));

  expect((await readPlatesAfterRestart(phone))[0].consumptionStatuses).toEqual({});
});

test('a confirmed Delete returns to History without the plate', async () => {
  await openPlate();
  await pressButton('Delete plate');

  await pressButton('Delete');

  expect(await screen.findByRole('heading', { name: 'No plates yet' })).toBeOnTheScreen();
});

test('an open plate is hidden when the subscription expires', async () => {
  const phone = await openPlate();

  await phone.services.billing.setStatus('expired');

  expect(await screen.findByText(/Your plate is safe/)).toBeOnTheScreen();
  expect(screen.queryByText('Toast')).toBeNull();
});
