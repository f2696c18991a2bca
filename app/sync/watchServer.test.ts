import { addCleanup } from '../../test/cleanup';
import { createTestServices } from '../../test/testDevice';
import { watchServer } from './watchServer';

function watchWithoutSocket() {
  const services = createTestServices();
  const sync = jest.fn(async () => {});
  const stopWatching = watchServer(services, { getAccessToken: () => new Promise(() => {}) }, sync);
  addCleanup(stopWatching);
  sync.mockClear();
  return { clock: services.clock, sync, stopWatching };
}

test('the server is polled every 30 seconds', () => {
  const { clock, sync } = watchWithoutSocket();

  clock.advanceTime(30_000);
  clock.advanceTime(30_000);

  expect(sync).toHaveBeenCalledTimes(2);
});

test('polling ends when watching stops', () => {
  const { clock, sync, stopWatching } = watchWithoutSocket();

  stopWatching();
  clock.advanceTime(30_000);

  expect(sync).not.toHaveBeenCalled();
});
