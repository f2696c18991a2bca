import { fireEvent, render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/testDevice';
import { ServicesContext } from '../services/ServicesContext';
import { BannerHost } from './BannerHost';
import { Touchable } from './Touchable';
import { useAction } from './useAction';

function SaveButton({ action }) {
  const { run, isBusy } = useAction(action, 'Not saved.');
  return <Touchable aria-busy={isBusy} onPress={() => run()} />;
}

async function renderAction(action) {
  await render(
    <ServicesContext value={createTestServices()}>
      <BannerHost>
        <SaveButton action={action} />
      </BannerHost>
    </ServicesContext>,
  );
}

test('a press is ignored while the action runs', async () => {
  const action = jest.fn(() => new Promise(() => {}));
  await renderAction(action);

  await fireEvent.press(screen.getByRole('button'));
  await fireEvent.press(screen.getByRole('button', { busy: true }));

  expect(action).toHaveBeenCalledTimes(1);
});

test('a rejection shows the failure message and ends the busy state', async () => {
  await renderAction(() => Promise.reject(new Error('Disk full')));

  await fireEvent.press(screen.getByRole('button'));

  expect(await screen.findByText('Not saved.')).toBeOnTheScreen();
  expect(screen.getByRole('button')).not.toBeBusy();
});
