import type { FastifyBaseLogger } from 'fastify';
import type { WebSocket } from 'ws';
import { authenticateToken, requireFamily } from '../auth/authenticate';
import { ApiError, createFieldError } from '../http/ApiError';
import type { ServerContext } from '../ServerContext';
import { closeWithError, parseMessage, sendMessage } from './socketMessages';
import { closeRevokedSockets, requestSync, type SubscriberRegistry } from './SubscriberRegistry';

/** Expects one authenticate message and then only pings. Any error closes the socket. */
export function handleConnection(
  context: ServerContext,
  registry: SubscriberRegistry,
  logger: FastifyBaseLogger,
  socket: WebSocket,
): void {
  const idleTimer = setTimeout(() => socket.terminate(), context.config.socketIdleTimeoutMs);
  let expectedType = 'authenticate';

  async function handleMessage(data: Buffer): Promise<void> {
    const message = parseMessage(data);
    if (message.type !== expectedType) {
      throw createFieldError('type', `expected ${expectedType}, received ${message.type}`);
    }
    expectedType = 'ping';
    idleTimer.refresh();
    if (message.type === 'authenticate') {
      await subscribeDevice(message.accessToken);
    } else {
      sendMessage(socket, { type: 'pong' });
    }
  }

  async function subscribeDevice(accessToken: string): Promise<void> {
    const { id, familyId } = requireFamily(await authenticateToken(context, accessToken));
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    const subscriber = { socket, deviceId: id, familyId };
    registry.add(subscriber);
    // A revocation announced during authentication did not find this socket in the registry.
    await closeRevokedSockets(context.database, [subscriber]);
    requestSync([subscriber]);
  }

  function handleFailure(error: unknown): void {
    if (error instanceof ApiError) {
      closeWithError(socket, error.code, error.details.field);
    } else {
      logger.error({ err: error }, 'Authenticating a socket failed');
      closeWithError(socket, 'service_unavailable');
    }
  }

  socket.on('message', (data: Buffer) => void handleMessage(data).catch(handleFailure));
  // ws closes the socket itself after a protocol error, such as a message over maxPayload.
  socket.on('error', (error) => logger.debug({ err: error }, 'A socket failed'));
  socket.on('close', () => clearTimeout(idleTimer));
}
