import { Migrator, type Migration } from 'kysely';
import type { Database } from './Database';
import { createTables } from './migrations/001-createTables';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-createTables': { up: createTables },
};

/** Safe to call from several instances at once: the Migrator holds a lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
