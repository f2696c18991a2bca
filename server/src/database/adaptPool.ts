import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { isConnectionError } from './isConnectionError';

/**
 * Adds two things to Kysely's use of pool. A connection that failed or timed out is not reused.
 * Parameterized statements are named, so that PostgreSQL parses and plans each once per connection;
 * their text must not vary with input, so write `= any(array)` instead of `in (list)`.
 */
export function adaptPool(pool: pg.Pool): PostgresPool {
  const nameByText = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = nameByText.get(text) ?? `statement_${nameByText.size}`;
    nameByText.set(text, name);
    return name;
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    let isBroken = false;

    function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      const name = values.length > 0 ? getStatementName(text) : undefined;
      return client.query({ name, text, values }).catch((error: Error) => {
        isBroken ||= isConnectionError(error);
        throw error;
      });
    }

    // The cast omits the overload of query for cursors, which the dialect is not configured to use.
    return { query, release: () => client.release(isBroken) } as unknown as PostgresPoolClient;
  }

  return { connect, end: () => pool.end() };
}
