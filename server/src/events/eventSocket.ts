import type { FastifyInstance } from 'fastify';
import { WebSocketServer } from 'ws';
import type { ServerContext } from '../ServerContext';
import { DEVICE_REVOKED_CHANNEL, FAMILY_CHANGED_CHANNEL } from './channels';
import { handleConnection } from './handleConnection';
import { NotificationListener } from './NotificationListener';
import { closeWithError } from './socketMessages';
import {
  closeRevokedSockets,
  requestSync,
  SubscriberRegistry,
  type Subscriber,
} from './SubscriberRegistry';

const SOCKET_SERVER_OPTIONS = {
  noServer: true,
  path: '/events',
  maxPayload: 4096,
  // Milliseconds that a suspended client can delay shutdown by not answering the close frame.
  closeTimeout: 2_000,
};
const GOING_AWAY_CLOSE_CODE = 1001;

/**
 * Serves WebSocket /events, which tells devices when to sync. The upgrade bypasses Fastify's
 * router, which would keep a request and a reply in memory for the life of each socket.
 */
export function registerEventSocket(server: FastifyInstance, context: ServerContext): void {
  const registry = new SubscriberRegistry();
  const socketServer = new WebSocketServer(SOCKET_SERVER_OPTIONS);

  function checkRevocations(subscribers: Subscriber[]): void {
    closeRevokedSockets(context.database, subscribers).catch((error: unknown) => {
      server.log.error({ err: error }, 'Checking sockets for revoked devices failed');
      subscribers.forEach(({ socket }) => closeWithError(socket, 'service_unavailable'));
    });
  }

  const listener = new NotificationListener({
    databaseUrl: context.config.databaseUrl,
    channels: [FAMILY_CHANGED_CHANNEL, DEVICE_REVOKED_CHANNEL],
    onNotification: (channel, familyId) => {
      if (channel === FAMILY_CHANGED_CHANNEL) {
        requestSync(registry.getByFamily(familyId));
      } else {
        checkRevocations(registry.getByFamily(familyId));
      }
    },
    onListening: () => {
      requestSync(registry.getAll());
      checkRevocations(registry.getAll());
    },
    onError: (error) => server.log.warn({ err: error }, 'The notification listener disconnected'),
  });

  server.server.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, (socket) =>
      handleConnection(context, registry, server.log, socket),
    );
  });
  server.addHook('onReady', () => listener.connect());
  server.addHook('preClose', async () => {
    socketServer.close();
    socketServer.clients.forEach((socket) => socket.close(GOING_AWAY_CLOSE_CODE));
    await listener.close();
  });
}
