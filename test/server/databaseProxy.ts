import { connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { listenOnLoopback } from './listenOnLoopback';

interface DatabaseProxy {
  url: string;
  /** Drops every connection and rejects new ones, as a stopped PostgreSQL does. */
  disconnect(): void;
  reconnect(): void;
  /** Keeps the current connections open but stops forwarding on them. */
  stallConnections(): void;
  stop(): void;
}

/** A TCP proxy in front of the database at databaseUrl. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isAccepting = true;

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  function disconnect(): void {
    isAccepting = false;
    sockets.forEach((socket) => socket.destroy());
  }

  const proxy = createServer((client) => {
    if (!isAccepting) {
      client.destroy();
      return;
    }
    const upstream = connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  const url = new URL(databaseUrl);
  url.host = await listenOnLoopback(proxy);
  url.searchParams.delete('host');

  return {
    url: url.href,
    disconnect,
    reconnect() {
      isAccepting = true;
    },
    stallConnections: () => sockets.forEach((socket) => socket.unpipe().resume()),
    stop() {
      disconnect();
      proxy.close();
    },
  };
}
