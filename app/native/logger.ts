import type { Logger } from '../services/Logger';

/** Writes to the device's system log. Nothing is sent anywhere. */
export const logger: Logger = {
  // An iOS release build discards every level below error.
  logError: (message, error) => console.error(message, error),
};
