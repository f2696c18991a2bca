import type { Database, RowChange } from '../services/Database';

/** Returns the changes that convert a database to the next format version. */
type Migration = (database: Pick<Database, 'readRows'>) => Promise<RowChange[]>;

/** The element at index n converts format version n + 1 to n + 2. Only append. */
const MIGRATIONS: Migration[] = [];

const VERSION_ROW = { tableId: 'format', rowId: 'version' };

/** Brings database to the latest format. Each step commits together with its version number. */
export async function migrateDatabase(
  database: Database,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const latestVersion = migrations.length + 1;
  const [versionRow] = await database.readRows(VERSION_ROW.tableId);
  if (!versionRow) {
    await database.writeRows([{ ...VERSION_ROW, json: String(latestVersion) }]);
    return;
  }
  let version = Number(versionRow.json);
  if (version > latestVersion) {
    throw new Error(`Database format version must be at most ${latestVersion}, found ${version}`);
  }
  for (const migration of migrations.slice(version - 1)) {
    version += 1;
    const changes = await migration(database);
    await database.writeRows([...changes, { ...VERSION_ROW, json: String(version) }]);
  }
}
