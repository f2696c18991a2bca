import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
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

/** Connects on first use. Close it with destroy(). */
export function createDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...createConnectionOptions(databaseUrl), max: poolSize, types });

  // An error event with no listener ends the process. A lost connection needs no other handling:
  // the pool discards it, and its pending or next query rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: prepareStatements(pool) }) });
}

/**
 * Names each parameterized statement, so that PostgreSQL parses and plans it once per connection.
 * Statement texts must not vary with input: compare with `= any(array)` instead of `in (list)`.
 */
function prepareStatements(pool: pg.Pool): PostgresPool {
  const nameByText = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = nameByText.get(text) ?? `statement_${nameByText.size}`;
    nameByText.set(text, name);
    return name;
  }

  return {
    async connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query(values.length > 0 ? { name: getStatementName(text), text, values } : { text });
      // The cast omits the overload for cursors, which the dialect is not configured to use.
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
