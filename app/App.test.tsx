import { render, screen } from '@testing-library/react-native';
import { addCleanup } from '../test/cleanup';
import { closeApp } from '../test/renderApp';
import { createTestFamily } from '../test/testFamily';
import { App } from './App';

test('opening the app after a push has loaded its runtime opens no database twice', async () => {
  const { tablet } = await createTestFamily();
  addCleanup(() => closeApp(tablet));

  await render(<App services={tablet.services} sharedRuntime={tablet.runtime} />);
  await screen.findByText('No menu yet');

  expect(tablet.services.databases.getOpenDatabaseCount()).toBe(2);
});
