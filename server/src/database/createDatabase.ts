import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { adaptPool } from './adaptPool';
import type { Database, Tables } from './Database';

export const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export function createConnectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // Releases a family's lock if the instance that holds it disappears.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
}

interface PoolOptions {
  poolSize?: number;
  /** Limits the wait on a connection that has silently dropped. The default is no limit. */
  queryTimeoutMs?: number;
}

/** Connects on first use. Close it with destroy(). */
export function createDatabase(
  databaseUrl: string,
  { poolSize = DEFAULT_POOL_SIZE, queryTimeoutMs }: PoolOptions = {},
): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...createConnectionOptions(databaseUrl),
    max: poolSize,
    query_timeout: queryTimeoutMs,
    types,
  });

  // An error event with no listener ends the process. A lost connection needs no other handling:
  // the pool discards it, and its pending or next query rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: adaptPool(pool) }) });
}
