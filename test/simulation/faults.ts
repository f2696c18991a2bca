import { MINUTE_MS } from '../../app/time/durations';
import type { SimulatedDevice } from './SimulatedDevice';
import type { SimulatedFamily } from './SimulatedFamily';

const TOKEN_EXPIRY_MS = 16 * MINUTE_MS;

/** What happens to a family without a tap: time, the network, the disk and the operating system. */
export const FAULTS = {
  failRequests(family: SimulatedFamily, device: SimulatedDevice, { effect, path, requestCount }) {
    const pathPattern = new RegExp(`^${path}`);
    const removeFault = device.services.network.addFault({ effect, pathPattern, requestCount });
    if (effect.startsWith('hold')) family.releaseCallbacks.push(removeFault);
  },

  /** Releasing in any order reorders the held messages. */
  releaseMessages({ releaseCallbacks }: SimulatedFamily, _device, { index }) {
    releaseCallbacks.splice(index % releaseCallbacks.length, 1)[0]?.();
  },

  duplicateRequest({ network }: SimulatedFamily, _device, { offset }) {
    network.duplicateRequest(offset);
  },

  dropSocketMessages({ network }: SimulatedFamily, device: SimulatedDevice) {
    network.dropSocketMessages(device.name);
  },

  setOffline(_family, device: SimulatedDevice, { isOffline }) {
    device.services.network.setOffline(isOffline);
  },

  setForeground(_family, device: SimulatedDevice, { isForeground }) {
    device.services.lifecycle.setForeground(isForeground);
  },

  receivePush(_family, device: SimulatedDevice) {
    void device.services.push.receiveMessage();
  },

  advanceTime(family: SimulatedFamily, _device, { durationMs }) {
    family.advanceTime(durationMs);
  },

  expireTokens({ server }: SimulatedFamily) {
    server.clock.advance(TOKEN_EXPIRY_MS);
  },

  failWrites(_family, device: SimulatedDevice, { writeCount }) {
    device.disk.failingWriteCount = writeCount;
  },

  /** Kills the app once writeCount more writes have committed. It is then launched again. */
  forceQuit(_family, device: SimulatedDevice, { writeCount }) {
    device.disk.writeCountUntilKill = writeCount;
  },

  /** To the server this is a new tablet, whose pairing revokes the old one. */
  async replaceTablet({ tablet }: SimulatedFamily) {
    await tablet.killProcess();
    tablet.disk.eraseDatabases();
    await tablet.launchApp();
  },

  async restartServer({ server, network }: SimulatedFamily) {
    await server.restart();
    network.closeConnections();
  },
};
