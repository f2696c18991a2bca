import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Returns the address, as host:port, of a free loopback port that server now listens on. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}
