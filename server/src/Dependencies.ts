import type { Database } from './database/Database';
import type { Mailer } from './mail/Mailer';
import type { Notifier } from './push/Notifier';
import type { ServerConfig } from './ServerConfig';

/** The source of time for every expiry. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface Dependencies {
  config: ServerConfig;
  database: Database;
  mailer: Mailer;
  notifier: Notifier;
  clock: Clock;
}
