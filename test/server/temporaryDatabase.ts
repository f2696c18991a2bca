import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { URL } from 'node:url';
import { createDatabase } from '../../server/src/database/createDatabase';

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL, or on the local one. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `child_meal_menu_test_${randomBytes(8).toString('hex')}`;
  await executeAsAdmin(`create database ${name} template template0 encoding 'UTF8' locale 'C'`);
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => executeAsAdmin(`drop database ${name} with (force)`) };
}

async function executeAsAdmin(statement: string): Promise<void> {
  const database = createDatabase(ADMIN_DATABASE_URL);
  try {
    await sql.raw(statement).execute(database);
  } finally {
    await database.destroy();
  }
}
