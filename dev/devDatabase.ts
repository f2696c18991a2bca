import { sql } from 'kysely';
import { userInfo } from 'node:os';
import { createDatabase } from '../server/src/database/createDatabase';

const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/child_meal_menu_dev`;

/** Creates the database of DATABASE_URL, or the default one, if it is missing. Returns its URL. */
export async function createDevDatabase(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const adminUrl = new URL(databaseUrl);
  const name = decodeURIComponent(adminUrl.pathname.slice(1));
  adminUrl.pathname = 'postgres';
  const adminDatabase = createDatabase(adminUrl.href);
  try {
    const { rows } = await sql`select 1 from pg_database where datname = ${name}`.execute(
      adminDatabase,
    );
    if (rows.length === 0) {
      await sql`create database ${sql.id(name)} template template0 encoding 'UTF8' locale 'C'`.execute(
        adminDatabase,
      );
    }
    return databaseUrl;
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL at ${adminUrl.host} (${(cause as Error).message}). Start it, or set DATABASE_URL to postgres://user:password@host:port/database.`,
      { cause },
    );
  } finally {
    await adminDatabase.destroy();
  }
}
