import {
  PING_INTERVAL_MS,
  ServerMessageSchema,
  type ClientMessage,
} from '@child-meal-menu/contracts/events';
import * as v from 'valibot';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';

const RESPONSE_TIMEOUT_MS = 10_000;
const ServerTextSchema = v.pipe(v.string(), v.parseJson(), ServerMessageSchema);

interface ConnectionHandlers {
  onSyncMessage(): void;
  /** Called once, when the socket closes or stops answering. Not called after the caller closes it. */
  onLost(): void;
}

/** Opens one authenticated socket and pings it, to detect a half-open connection. */
export function openConnection(
  { transport, clock }: Services,
  accessToken: string,
  handlers: ConnectionHandlers,
): Unsubscribe {
  let isClosed = false;
  let isAuthenticated = false;
  let cancelTimer = clock.setTimeout(handleLoss, RESPONSE_TIMEOUT_MS);

  const socket = transport.openSocket(`${transport.serverUrl.replace(/^http/, 'ws')}/events`, {
    onOpen: () => sendMessage({ type: 'authenticate', accessToken }),
    onMessage: handleMessage,
    onClose: handleLoss,
  });

  function sendMessage(message: ClientMessage): void {
    if (!isClosed) socket.send(JSON.stringify(message));
  }

  function sendPing(): void {
    cancelTimer = clock.setTimeout(handleLoss, RESPONSE_TIMEOUT_MS);
    sendMessage({ type: 'ping' });
  }

  function handleMessage(text: string): void {
    const message = v.safeParse(ServerTextSchema, text);
    if (isClosed || !message.success) return;
    // A later sync message must not postpone the ping: the server drops a client that sends none.
    if (message.output.type === 'pong' || !isAuthenticated) {
      isAuthenticated = true;
      cancelTimer();
      cancelTimer = clock.setTimeout(sendPing, PING_INTERVAL_MS);
    }
    if (message.output.type === 'sync') handlers.onSyncMessage();
  }

  function closeSocket(): void {
    if (isClosed) return;
    isClosed = true;
    cancelTimer();
    socket.close();
  }

  function handleLoss(): void {
    if (isClosed) return;
    closeSocket();
    handlers.onLost();
  }

  return closeSocket;
}
