import type { FastifyInstance } from 'fastify';

export interface Job {
  /** Settles with a run that starts after this call. */
  run(): Promise<void>;
  /** Requests a run without waiting for it. A failure is logged. */
  runInBackground(): void;
}

/**
 * Runs task when server is ready, every intervalMs and on request. Runs never overlap, requests
 * made during one run share the next, and closing server waits for the last.
 */
export function scheduleJob(
  server: FastifyInstance,
  name: string,
  intervalMs: number,
  task: () => Promise<void>,
): Job {
  let lastRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  let timer: NodeJS.Timeout | undefined;

  function run(): Promise<void> {
    if (!queuedRun) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return task();
      });
      lastRun = queuedRun.catch((error: unknown) => {
        server.log.error({ err: error, job: name }, 'Job failed');
      });
    }
    return queuedRun;
  }

  function runInBackground(): void {
    void run();
  }

  server.addHook('onReady', (done) => {
    timer = setInterval(runInBackground, intervalMs);
    runInBackground();
    done();
  });
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await lastRun;
  });
  return { run, runInBackground };
}
