import { sql } from 'kysely';
import { readdir } from 'node:fs/promises';
import type { TestServer } from './startTestServer';

/** Returns every row of every table as JSON text, by table name, and the stored paths as files. */
export async function readServerState(server: TestServer): Promise<Record<string, string[]>> {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema()
  `.execute(server.database);
  const entries = await Promise.all(
    tables.map(async ({ name }) => {
      const { rows } = await sql<{ json: string }>`
        select to_json(source)::text as json from ${sql.table(name)} as source order by 1
      `.execute(server.database);
      return [name, rows.map(({ json }) => json)];
    }),
  );
  const files = await readdir(server.config.imageDirectory, { recursive: true });
  return { ...Object.fromEntries(entries), files: files.sort() };
}
