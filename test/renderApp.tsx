import { cleanup, render, waitFor } from '@testing-library/react-native';
import { App } from '../app/App';
import { addCleanup } from './cleanup';
import type { TestDevice } from './testDevice';

/**
 * Launches the real App on device, after closing the device's headless client.
 * Testing Library sends events to one tree, so this also closes any App that is already rendered:
 * calling it again with the same device is a restart.
 */
export async function renderApp(device: TestDevice): Promise<void> {
  await closeApp(device);
  addCleanup(() => closeApp(device));
  await render(<App services={device.services} />);
  // The server and the database update the App at any time, so no act scope can cover them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** Resolves when device has closed its databases, so that restartDevice can open them. */
export async function closeApp({ runtime, services }: TestDevice): Promise<void> {
  await cleanup();
  await runtime.stop();
  await waitFor(() => expect(services.databases.getOpenDatabaseCount()).toBe(0));
}
