import type { FastifyInstance } from 'fastify';

const GRACE_PERIOD_MS = 15_000;
const POLL_INTERVAL_MS = 20;

/**
 * On shutdown, closes every HTTP connection once no request is pending or the grace period ends.
 * Node alone closes only the connections that are idle at that moment, and waits for the timeouts
 * of those that are busy or have sent nothing.
 */
export function registerConnectionDraining(server: FastifyInstance): void {
  let pendingRequestCount = 0;
  let timer: NodeJS.Timeout | undefined;

  server.server.on('request', (_request, response) => {
    pendingRequestCount += 1;
    response.on('close', () => (pendingRequestCount -= 1));
  });

  server.addHook('preClose', (done) => {
    const deadline = performance.now() + GRACE_PERIOD_MS;
    timer = setInterval(() => {
      if (pendingRequestCount === 0 || performance.now() > deadline) {
        server.server.closeAllConnections();
      }
    }, POLL_INTERVAL_MS);
    done();
  });
  server.addHook('onClose', (_server, done) => {
    clearInterval(timer);
    done();
  });
}
