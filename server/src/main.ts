import path from 'node:path';
import { createServer } from './createServer';
import { createDatabase } from './database/createDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { createSmtpMailer } from './mail/smtpMailer';
import { createFcmNotifier } from './push/fcmNotifier';
import type { Notifier } from './push/Notifier';
import { loadSettings } from './settings/loadSettings';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const QUERY_TIMEOUT_MS = 30_000;

const DISABLED_NOTIFIER: Notifier = {
  sendPush: () => Promise.resolve({ status: 'rejected', reason: 'FCM is not configured' }),
};

async function startServer(): Promise<void> {
  const { config, address, poolSize, smtp, fcm } = loadSettings(process.env, PROJECT_DIRECTORY);
  await applyMigrations(config.databaseUrl);

  const database = createDatabase(config.databaseUrl, {
    poolSize,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  const server = await createServer({
    config,
    database,
    mailer: createSmtpMailer(smtp),
    notifier: fcm ? createFcmNotifier(fcm) : DISABLED_NOTIFIER,
    clock: Date,
  });
  if (!fcm) {
    server.log.warn('FCM_CREDENTIALS_FILE is not set, so no pushes are sent');
  }

  async function stopServer(signal: string): Promise<void> {
    server.log.info({ signal }, 'Shutting down');
    await server.close();
    await database.destroy();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void stopServer(signal));
  }
  await server.listen(address);
}

/** Uses a pool of its own, because a migration may take longer than QUERY_TIMEOUT_MS. */
async function applyMigrations(databaseUrl: string): Promise<void> {
  const database = createDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
  } catch (cause) {
    throw new Error(`DATABASE_URL: cannot migrate the database: ${String(cause)}`, { cause });
  } finally {
    await database.destroy();
  }
}

startServer().catch((error: Error) => {
  console.error(`The server did not start.\n${error.message}`);
  process.exit(1);
});
