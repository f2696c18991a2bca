import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import WebSocket from 'ws';
import { createTransport } from '../app/native/transport';
import { createRuntime, type Runtime } from '../app/runtime';
import type { DeviceName } from '../dev/devProtocol';
import { createFakeClock, type FakeClock } from '../dev/fakes/fakeClock';
import { createFakeLogger, type FakeLogger } from '../dev/fakes/fakeLogger';
import { createFakeSecureStorage, type FakeSecureStorage } from '../dev/fakes/fakeSecureStorage';
import { createFakeServices, type FakeServices } from '../dev/fakes/fakeServices';
import { directoryAssets } from './adapters/directoryAssets';
import { createDirectoryFiles } from './adapters/directoryFiles';
import { createSqliteDatabases } from './adapters/sqliteDatabases';
import { TestDatePicker } from './adapters/TestDatePicker';
import { TestPager } from './adapters/TestPager';
import { addCleanup } from './cleanup';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Tuesday, January 12, 2027, 5:30 PM in the machine's time zone. */
const START_TIMESTAMP = new Date(2027, 0, 12, 17, 30).getTime();

interface TestServices extends FakeServices {
  logger: FakeLogger;
  secureStorage: FakeSecureStorage;
}

interface DeviceOptions {
  name?: DeviceName;
  /** With no server, the device is offline. */
  server?: { url: string };
  clock?: FakeClock;
}

export interface TestDevice {
  services: TestServices;
  /** The app without its screens. It runs from load until stop. */
  runtime: Runtime;
}

export function createTestClock(): FakeClock {
  const clock = createFakeClock(START_TIMESTAMP);
  addCleanup(clock.cancelTimers);
  return clock;
}

/** Returns fakes around real SQLite and a temporary directory. */
export function createTestServices({
  name = 'phone',
  server,
  clock = createTestClock(),
}: DeviceOptions = {}): TestServices {
  const directory = createTemporaryDirectory();
  const services = createFakeServices(name, `${name}-${randomUUID()}`, {
    bundledAssets: directoryAssets,
    clock,
    databases: createSqliteDatabases(join(directory, 'databases')),
    files: createDirectoryFiles(join(directory, 'files')),
    logger: createFakeLogger(),
    secureStorage: createFakeSecureStorage(),
    transport: createTransport(server?.url ?? 'http://127.0.0.1:0', WebSocket),
    DatePicker: TestDatePicker,
    Pager: TestPager,
  });
  services.network.setOffline(!server);
  return services as TestServices;
}

/** Returns a device on which the app has never run. */
export function createTestDevice(options?: DeviceOptions): TestDevice {
  const services = createTestServices(options);
  const runtime = createRuntime(services);
  addCleanup(runtime.stop);
  return { services, runtime };
}

/** Restarts the headless app on the same storage. Returns its new client, if it has a session. */
export async function restartDevice({ runtime }: TestDevice) {
  await runtime.stop();
  await runtime.load();
  const state = runtime.getState();
  return 'client' in state ? state.client : null;
}
