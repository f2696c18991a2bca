import { once } from 'node:events';
import type { RequestListener, Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createServer } from '../server/src/createServer';
import { createDatabase } from '../server/src/database/createDatabase';
import { migrateDatabase } from '../server/src/database/migrateDatabase';
import { buildServerConfig } from '../test/server/buildServerConfig';
import { DEV_SOCKET_PATH, PREVIEW_BASE_PATH } from './devProtocol';
import { createDevSocket, type ServerFakes } from './devSocket';

const LOOPBACK_HOST = '127.0.0.1';
const POOL_SIZE = 4;

interface DevServerOptions {
  httpServer: Server;
  /** The address to listen on. Loopback if absent or empty. */
  host?: string;
  /** 0 picks a free port. */
  port: number;
  databaseUrl: string;
  imageDirectory: string;
  /** Handles the requests under PREVIEW_BASE_PATH. */
  servePreview: RequestListener;
  startTimestamp?: number;
}

export interface DevServer extends ServerFakes {
  url: string;
  stop(): Promise<void>;
}

/** Serves the real API, with fake mail, push and clock, and the preview on one port. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { httpServer, databaseUrl, imageDirectory } = options;
  const host = options.host || LOOPBACK_HOST;
  await once(httpServer.listen(options.port, host), 'listening');
  const url = `http://${host}:${(httpServer.address() as AddressInfo).port}`;

  const database = createDatabase(databaseUrl, { poolSize: POOL_SIZE });
  await migrateDatabase(database);
  const devSocket = createDevSocket(options.startTimestamp);
  const { clock, mailer, notifier } = devSocket.fakes;
  const config = buildServerConfig({
    databaseUrl,
    imageDirectory,
    publicUrl: url,
    logLevel: 'error',
  });
  const api = await createServer({ config, database, clock, mailer, notifier });
  await api.ready();

  httpServer.on('request', (request, response) => {
    if (request.url === '/') {
      response.writeHead(302, { location: PREVIEW_BASE_PATH }).end();
    } else if (request.url?.startsWith(PREVIEW_BASE_PATH)) {
      options.servePreview(request, response);
    } else {
      api.routing(request, response);
    }
  });
  // Vite has a listener of its own for upgrades under PREVIEW_BASE_PATH.
  httpServer.on('upgrade', (request, socket, head) => {
    if (request.url === DEV_SOCKET_PATH) {
      devSocket.handleUpgrade(request, socket, head);
    } else if (!request.url?.startsWith(PREVIEW_BASE_PATH)) {
      api.server.emit('upgrade', request, socket, head);
    }
  });

  return {
    ...devSocket.fakes,
    url,
    async stop() {
      devSocket.close();
      httpServer.close().closeAllConnections();
      await api.close();
      await database.destroy();
    },
  };
}
