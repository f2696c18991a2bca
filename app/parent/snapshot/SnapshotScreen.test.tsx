import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderJournalTab } from '../../../test/journal';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

const SHARE_LABEL = 'Print or share PDF';

async function renderSnapshotScreen() {
  const plates = [{ mealDate: '2027-01-11', chosenFoodIds: ['toast'], note: 'Tired' }];
  const { phone } = await renderJournalTab('Insights', { stage: 'signedIn', plates });
  await pressButton('Create Snapshot');
  await screen.findByRole('button', { name: SHARE_LABEL });
  return phone;
}

async function typeQuestions(text) {
  await fireEvent.changeText(screen.getByLabelText(/^Your questions/), text);
}

test('an offline phone shares a dated PDF', async () => {
  const phone = await renderSnapshotScreen();
  phone.services.network.setOffline(true);

  await pressButton(SHARE_LABEL);

  await waitFor(() =>
    expect(phone.services.shareSheet.sharedFiles).toMatchObject([
      { name: 'Child-Meal-Menu-Snapshot-2027-01-12.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

test('the questions survive a restart', async () => {
  const phone = await renderSnapshotScreen();
  await typeQuestions('Should we keep offering yogurt?');

  await renderApp(phone);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Insights' }));
  await pressButton('Create Snapshot');

  expect(await screen.findByDisplayValue('Should we keep offering yogurt?')).toBeOnTheScreen();
});

test('dates that hold no plate can be changed again', async () => {
  await renderSnapshotScreen();
  await pressButton(/^From /);

  await fireEvent.changeText(await screen.findByTestId('date-picker'), '2027-01-12');

  expect(await screen.findByText('No plates in this range yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'From January 12, 2027' })).toBeOnTheScreen();
});

test('the summary is hidden while the keyboard is open', async () => {
  await renderSnapshotScreen();
  const summaryHeading = screen.getByRole('heading', { name: /food choices$/ });

  await act(() => DeviceEventEmitter.emit('keyboardWillShow', {}));

  expect(summaryHeading).not.toBeOnTheScreen();
});

test('questions over 500 characters get an error and cannot be shared', async () => {
  await renderSnapshotScreen();

  await typeQuestions('a'.repeat(501));

  expect(screen.getByRole('alert')).toHaveTextContent('Use 500 characters or fewer.');
  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeDisabled();
});

test('a failed save of the questions is shown', async () => {
  const phone = await renderSnapshotScreen();
  phone.services.databases.setFailingOperations(['write']);

  await typeQuestions('Is milk enough?');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Couldn’t keep these for later/);
});

test('a failed share is shown', async () => {
  const phone = await renderSnapshotScreen();
  phone.services.shareSheet.enqueueResult('failed');

  await pressButton(SHARE_LABEL);

  expect(await screen.findByText('Couldn’t create the PDF')).toBeOnTheScreen();
});

test('the screen locks when the subscription expires', async () => {
  const phone = await renderSnapshotScreen();

  await phone.services.billing.setStatus('expired');

  expect(
    await screen.findByRole('heading', { name: 'Snapshots come with a subscription' }),
  ).toBeOnTheScreen();
});
