import type { ServerMessage } from '@child-meal-menu/contracts/events';
import { on, once } from 'node:events';
import { WebSocket } from 'ws';
import type { DeviceClient } from './DeviceClient';

export interface TestSocket {
  /** A string or a Buffer is sent as it is. Any other value is sent as JSON. */
  send(message: unknown): void;
  /** Resolves with the oldest message that has not been read. */
  readMessage(): Promise<ServerMessage>;
  waitForClose(): Promise<{ code: number; reason: string }>;
}

/** Stopping the server closes the socket. */
export async function openSocket(server: { url: string }): Promise<TestSocket> {
  const socket = new WebSocket(`${server.url}/events`);
  const messages = on(socket, 'message');
  const closeEvent = new Promise<{ code: number; reason: string }>((resolve) => {
    socket.on('close', (code, reason) => resolve({ code, reason: reason.toString() }));
  });
  await once(socket, 'open');
  return {
    send(message) {
      const isRaw = typeof message === 'string' || Buffer.isBuffer(message);
      socket.send(isRaw ? message : JSON.stringify(message));
    },
    readMessage: async () => JSON.parse((await messages.next()).value[0]),
    waitForClose: () => closeEvent,
  };
}

/** Opens a socket, authenticates as device and reads the sync message that confirms it. */
export async function subscribeDevice(device: DeviceClient): Promise<TestSocket> {
  const socket = await openSocket(device.server);
  socket.send({ type: 'authenticate', accessToken: device.accessToken });
  await socket.readMessage();
  return socket;
}
