import { spawn } from 'node:child_process';
import { once } from 'node:events';
import serverPackage from '../../server/package.json';
import { waitUntil } from './waitUntil';

const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;

/** Those of npm start, without the one that would read a developer's .env file. */
const NODE_ARGUMENTS = serverPackage.scripts.start
  .split(' ')
  .filter((argument) => argument !== 'node' && !argument.startsWith('--env-file'));

interface ServerProcess {
  processId: number;
  /** Standard output and standard error so far. */
  getOutput(): string;
  waitForUrl(): Promise<string>;
  waitForExitCode(): Promise<number | null>;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/** The required variables. Tests that connect override the two addresses that name no real host. */
export function buildEnvironment(overrides: Record<string, string>): Record<string, string> {
  return {
    DATABASE_URL: 'postgres://database.invalid/menus',
    SMTP_URL: 'smtps://mail.invalid',
    PUBLIC_URL: 'https://menu.example.com',
    SIGNING_SECRET: 's'.repeat(32),
    OPERATOR_SECRET: 'o'.repeat(32),
    MAIL_FROM: 'sign-in@example.com',
    OPERATOR_NAME: 'Example Ltd',
    SUPPORT_EMAIL: 'support@example.com',
    ...overrides,
  };
}

/** Starts the production entry on a free port, with no variables but environment. */
export function spawnServer(environment: Record<string, string>): ServerProcess {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: 'server',
    env: { PORT: '0', ...environment },
  });
  let output = '';
  child.stdout.on('data', (data) => (output += data));
  child.stderr.on('data', (data) => (output += data));
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    processId: child.pid,
    getOutput: () => output,
    waitForExitCode: () => exitCode,
    async waitForUrl() {
      await waitUntil(() => LISTENING_PATTERN.test(output) || child.exitCode !== null);
      const url = LISTENING_PATTERN.exec(output)?.[1];
      if (!url) {
        throw new Error(`The server exited with code ${child.exitCode}: ${output}`);
      }
      return url;
    },
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
