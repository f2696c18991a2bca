import { createRuntime, type Runtime } from '../../app/runtime';
import { createFakeLogger } from '../../dev/fakes/fakeLogger';
import { createFakeSecureStorage } from '../../dev/fakes/fakeSecureStorage';
import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import { createNetworkError } from '../../dev/fakes/networkFault';
import type { ManualClock } from './manualClock';
import type { SerialNetwork } from './SerialNetwork';
import { SimulatedDisk } from './SimulatedDisk';

/** The simulated menus use library pictures, so a device stores no file. */
const EMPTY_FILE_STORAGE = { listFiles: async () => [], deletePath: async () => {} };

/** The real runtime of a phone or a tablet, on a simulated disk, clock and network. */
export class SimulatedDevice {
  readonly name: string;
  readonly disk = new SimulatedDisk();
  readonly logger = createFakeLogger();
  readonly services: FakeServices;
  runtime: Runtime;

  constructor(name: string, clock: ManualClock, network: SerialNetwork, pushToken: string) {
    this.name = name;
    this.services = createFakeServices(name === 'tablet' ? 'tablet' : 'phone', pushToken, {
      clock,
      databases: this.disk,
      files: EMPTY_FILE_STORAGE,
      logger: this.logger,
      secureStorage: createFakeSecureStorage(),
      transport: {
        serverUrl: network.serverUrl,
        fetch: (url, request) => network.fetch(name, url, request),
        openSocket: (url, handlers) => network.openSocket(name, url, handlers),
      },
    });
    this.runtime = this.createProcess();
  }

  /** Returns undefined unless the device is signed in or paired, and its storage has loaded. */
  getClient() {
    return this.runtime.getState().client;
  }

  /** stop only frees the listeners and timers: the killed process can neither write nor send. */
  async killProcess() {
    this.disk.writeCountUntilKill = 0;
    await this.runtime.stop();
  }

  async launchApp() {
    this.disk.writeCountUntilKill = Infinity;
    this.services.lifecycle.setForeground(true);
    this.runtime = this.createProcess();
    await this.runtime.load();
  }

  /** What a user does before any tap: opens the app, and presses Try again if it failed to load. */
  async openApp() {
    if (!this.services.lifecycle.isForeground()) this.services.lifecycle.setForeground(true);
    await this.runtime.load();
  }

  /** A half-open socket stays, because the app must detect it. */
  async removeFaults() {
    this.disk.failingWriteCount = 0;
    this.disk.writeCountUntilKill = Infinity;
    this.services.network.removeFaults();
    if (this.services.network.isOffline()) this.services.network.setOffline(false);
    await this.openApp();
  }

  private createProcess() {
    const { transport } = this.services;
    const fetch = (url, request) =>
      this.disk.isProcessKilled()
        ? Promise.reject(createNetworkError())
        : transport.fetch(url, request);
    return createRuntime({ ...this.services, transport: { ...transport, fetch } });
  }
}
