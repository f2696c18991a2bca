import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { URL } from 'node:url';
import { createFakeMailer, type FakeMailer } from '../../dev/fakes/fakeMailer';
import { createFakeNotifier, type FakeNotifier } from '../../dev/fakes/fakeNotifier';
import { createServer } from '../../server/src/createServer';
import { createDatabase } from '../../server/src/database/createDatabase';
import type { Database } from '../../server/src/database/Database';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import type { Clock } from '../../server/src/Dependencies';
import type { ServerConfig } from '../../server/src/ServerConfig';
import { buildServerConfig } from './buildServerConfig';
import { createTemporaryDatabase } from './temporaryDatabase';

const HOST = '127.0.0.1';
/** Small, because parallel test files share PostgreSQL's default of 100 connections. */
const POOL_SIZE = 4;

interface AdjustableClock extends Clock {
  advance(durationMs: number): void;
}

interface InstanceOptions {
  config: ServerConfig;
  clock: AdjustableClock;
  mailer: FakeMailer;
  notifier: FakeNotifier;
}

export interface TestServer extends InstanceOptions {
  url: string;
  database: Database;
  /** Shuts down, awaits whileStopped, and starts again with the same port and data. */
  restart(whileStopped?: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

interface TestServerOptions {
  /** The server follows this clock, plus any advance() of its own. The default is the real time. */
  clock?: Clock;
  config?: Partial<ServerConfig>;
  mailer?: FakeMailer;
  notifier?: FakeNotifier;
}

/** Starts the real server on a free port. stop() deletes its database and its image directory. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const temporaryDatabase = await createTemporaryDatabase();
  const imageDirectory = await mkdtemp(path.join(tmpdir(), 'child-meal-menu-images-'));
  const instance = await startInstance({
    config: buildServerConfig({
      databaseUrl: temporaryDatabase.url,
      imageDirectory,
      ...options.config,
    }),
    clock: createAdjustableClock(options.clock ?? Date),
    mailer: options.mailer ?? createFakeMailer(),
    notifier: options.notifier ?? createFakeNotifier(),
  });
  return {
    ...instance,
    async stop(): Promise<void> {
      await instance.stop();
      await temporaryDatabase.drop();
      await rm(imageDirectory, { recursive: true });
    },
  };
}

/** Given a TestServer, starts another instance on the same data. Its stop() deletes nothing. */
export async function startInstance(options: InstanceOptions): Promise<TestServer> {
  const { config, clock, mailer, notifier } = options;
  const database = createDatabase(config.databaseUrl, { poolSize: POOL_SIZE });
  await migrateDatabase(database);
  const dependencies = { config, database, mailer, notifier, clock };
  let server = await createServer(dependencies);
  const url = await server.listen({ host: HOST, port: 0 });
  return {
    ...dependencies,
    url,
    async restart(whileStopped?: () => Promise<void>): Promise<void> {
      await server.close();
      await whileStopped?.();
      server = await createServer(dependencies);
      await server.listen({ host: HOST, port: Number(new URL(url).port) });
    },
    async stop(): Promise<void> {
      await server.close();
      await database.destroy();
    },
  };
}

function createAdjustableClock(baseClock: Clock): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => baseClock.now() + offsetMs,
    advance(durationMs: number): void {
      offsetMs += durationMs;
    },
  };
}
