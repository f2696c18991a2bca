import type { Logger } from '../../app/services/Logger';

export interface FakeLogger extends Logger {
  entries: { message: string; error: unknown }[];
}

export function createFakeLogger(): FakeLogger {
  const entries: FakeLogger['entries'] = [];
  return {
    entries,
    logError(message, error) {
      entries.push({ message, error });
    },
  };
}
