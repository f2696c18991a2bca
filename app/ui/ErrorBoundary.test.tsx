import { fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeLogger } from '../../dev/fakes/fakeLogger';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('Try again renders the children after a render error', async () => {
  // React prints every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await render(
    <ErrorBoundary logger={createFakeLogger()}>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockImplementation(() => <Text>Kitchen</Text>);

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Kitchen')).toBeOnTheScreen();
});
