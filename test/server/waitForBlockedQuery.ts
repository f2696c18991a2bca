import { sql } from 'kysely';
import type { TestServer } from './startTestServer';
import { waitUntil } from './waitUntil';

/** Resolves once a query in the database of server is waiting for a lock. */
export function waitForBlockedQuery(server: TestServer): Promise<void> {
  return waitUntil(async () => {
    const { rows } = await sql`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `.execute(server.database);
    return rows.length > 0;
  });
}
