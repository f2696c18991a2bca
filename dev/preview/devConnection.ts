import type { Unsubscribe } from '../../app/services/Unsubscribe';
import { DEV_SOCKET_PATH, type DevCommand, type DevState } from '../devProtocol';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { createListenerSet } from '../fakes/listenerSet';

export interface DevConnection {
  /** Follows the server's clock. */
  clock: FakeClock;
  getState(): DevState;
  addListener(listener: (state: DevState) => void): Unsubscribe;
  sendCommand(command: DevCommand): void;
}

/** Resolves when the first state has arrived. */
export function connectToDevServer(): Promise<DevConnection> {
  const socket = new WebSocket(DEV_SOCKET_PATH);
  const listeners = createListenerSet<DevState>();
  const clock = createFakeClock();
  let state: DevState;
  const connection: DevConnection = {
    clock,
    getState: () => state,
    addListener: listeners.addListener,
    sendCommand: (command) => socket.send(JSON.stringify(command)),
  };
  return new Promise((resolve, reject) => {
    socket.addEventListener('message', (event: MessageEvent<string>) => {
      state = JSON.parse(event.data) as DevState;
      clock.advanceTime(state.clockOffsetMs - clock.getOffsetMs());
      listeners.notifyListeners(state);
      resolve(connection);
    });
    socket.addEventListener('error', () => reject(new Error(`Failed to connect to ${socket.url}`)));
  });
}
