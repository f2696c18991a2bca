import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { DevCommand, DevState } from './devProtocol';
import { createFakeClock, type FakeClock } from './fakes/fakeClock';
import { createFakeMailer, type FakeMailer } from './fakes/fakeMailer';
import { createFakeNotifier, type FakeNotifier } from './fakes/fakeNotifier';

export interface ServerFakes {
  clock: FakeClock;
  mailer: FakeMailer;
  notifier: FakeNotifier;
  /** Advances the server's clock, and tells each open page to follow. */
  advanceClock(durationMs: number): void;
}

interface DevSocket {
  fakes: ServerFakes;
  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  close(): void;
}

/** Creates the server's fakes, and publishes their state to the preview's pages. */
export function createDevSocket(startTimestamp?: number): DevSocket {
  const socketServer = new WebSocketServer({ noServer: true });
  const clock = createFakeClock(startTimestamp);
  const mailer = createFakeMailer(publishState);
  const notifier = createFakeNotifier(publishState);

  function publishState(): void {
    const state: DevState = {
      clockOffsetMs: clock.getOffsetMs(),
      emails: mailer.messages.map(({ to, link, code }) => ({
        recipient: to,
        signInUrl: link,
        signInCode: code,
      })),
      pushes: notifier.messages.map(({ token, payload }) => ({
        token,
        alertText: payload.aps.alert ?? null,
      })),
    };
    socketServer.clients.forEach((client) => client.send(JSON.stringify(state)));
  }

  function advanceClock(durationMs: number): void {
    clock.advanceTime(durationMs);
    publishState();
  }

  return {
    fakes: { clock, mailer, notifier, advanceClock },
    handleUpgrade(request, socket, head) {
      // Browsers let any site open a WebSocket to loopback, and the state holds sign-in codes.
      if (request.headers.origin !== `http://${request.headers.host}`) {
        socket.destroy();
        return;
      }
      socketServer.handleUpgrade(request, socket, head, (client) => {
        client.on('message', (data) =>
          advanceClock((JSON.parse(String(data)) as DevCommand).durationMs),
        );
        publishState();
      });
    },
    close: () => socketServer.clients.forEach((client) => client.terminate()),
  };
}
