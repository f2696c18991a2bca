import assert from 'node:assert/strict';
import { signInParent, pairChild } from '../../dev/demo/headlessSession';
import { seedKitchen } from '../../dev/demo/seedKitchen';
import { buildEmail } from '../builders';
import type { TestServer } from '../server/startTestServer';
import { createManualClock } from './manualClock';
import { Model } from './Model';
import { SerialNetwork, type SentRequest } from './SerialNetwork';
import { SimulatedDevice } from './SimulatedDevice';

export const FOOD_IDS = ['toast', 'peas', 'milk', 'pancakes'];
/** The evening of the last day of a month, so that a run can cross into another month's table. */
const START_TIMESTAMP = new Date(2027, 0, 31, 17, 30).getTime();

/** The state of one run: two phones and a tablet on one account, and the model of them. */
export class SimulatedFamily {
  readonly server: TestServer;
  readonly model = new Model();
  readonly clock = createManualClock(START_TIMESTAMP);
  readonly network: SerialNetwork;
  readonly devices: SimulatedDevice[];
  readonly phones: SimulatedDevice[];
  readonly tablet: SimulatedDevice;
  /** Each one removes a network fault and releases the messages that it holds. */
  readonly releaseCallbacks: (() => void)[] = [];
  private readonly email = buildEmail();
  private revision = 0;

  constructor(server: TestServer) {
    this.server = server;
    this.network = new SerialNetwork(server.url, (request) => this.handleAcceptedWrite(request));
    this.devices = ['tablet', 'phone1', 'phone2'].map(
      (name) => new SimulatedDevice(name, this.clock, this.network, `${name}-${this.email}`),
    );
    [this.tablet, ...this.phones] = this.devices;
  }

  async setUpDevices() {
    await Promise.all([this.signInAndPair(), this.runUntilIdle()]);
  }

  getDevice(name: string) {
    return this.devices.find((device) => device.name === name);
  }

  advanceTime(durationMs: number) {
    this.server.clock.advance(durationMs);
    this.clock.advanceTime(durationMs);
  }

  /** Delivers the pending messages, and launches again each app that was killed meanwhile. */
  async runUntilIdle() {
    await this.network.runUntilIdle();
    const killedDevice = this.devices.find((device) => device.disk.isProcessKilled());
    if (!killedDevice) return;
    await killedDevice.killProcess();
    await killedDevice.launchApp();
    await this.runUntilIdle();
  }

  async stopDevices() {
    await Promise.all(this.devices.map((device) => device.killProcess()));
    this.network.closeConnections();
  }

  private async signInAndPair() {
    const account = { email: this.email, nickname: 'Sam' };
    const readCode = async () => this.server.mailer.getLastMessage(this.email).code;
    for (const phone of this.phones) {
      const client = await signInParent(phone.runtime, account, readCode);
      await seedKitchen(client, { foods: FOOD_IDS });
    }
    await pairChild(this.tablet.runtime, this.phones[0].getClient());
  }

  private async handleAcceptedWrite(request: SentRequest) {
    this.model.recordArrival(request);
    const rows = await this.server.database
      .selectFrom('parents')
      .innerJoin('families', 'families.parent_id', 'parents.id')
      .leftJoin('menus', (join) =>
        join.onRef('menus.family_id', '=', 'families.id').on('status', 'in', ['sent', 'opened']),
      )
      .select(['families.revision', 'menus.id as activeMenuId'])
      .where('email', '=', this.email)
      .execute();
    if (rows.length === 0) return;

    const expectedId = this.model.activeAttempt?.menu.id ?? null;
    const activeIds = rows.map((row) => row.activeMenuId);
    assert.deepEqual(
      activeIds,
      [expectedId],
      `After ${request.method} ${request.path}, the active menu is ${activeIds[0]}, expected ${expectedId}`,
    );
    if (rows[0].revision > this.revision) await this.network.forwardAnnouncement();
    this.revision = rows[0].revision;
  }
}
