import { PING_INTERVAL_MS } from '@child-meal-menu/contracts/events';
import { accessSync, constants, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import type { SmtpSettings } from '../mail/smtpMailer';
import { ServiceAccountSchema, type FcmSettings } from '../push/fcmNotifier';
import type { ServerConfig } from '../ServerConfig';
import { EnvironmentSchema } from './EnvironmentSchema';

const MAX_MISSED_PING_COUNT = 3;

interface Settings {
  config: ServerConfig;
  address: { host: string; port: number };
  poolSize: number;
  smtp: SmtpSettings;
  fcm: FcmSettings | null;
}

/** Throws an error that names each invalid variable. A blank variable counts as not set. */
export function loadSettings(environment: NodeJS.ProcessEnv, projectDirectory: string): Settings {
  const variables = parseEnvironment(environment);
  return {
    config: {
      databaseUrl: variables.DATABASE_URL,
      publicUrl: variables.PUBLIC_URL,
      signingSecret: variables.SIGNING_SECRET,
      operatorSecret: variables.OPERATOR_SECRET,
      imageDirectory: prepareImageDirectory(variables.IMAGE_DIRECTORY),
      libraryImageDirectory: path.join(projectDirectory, 'catalog/images'),
      fontDirectory: path.join(projectDirectory, 'assets/fonts'),
      trustedProxies: variables.TRUSTED_PROXIES,
      logLevel: variables.LOG_LEVEL,
      rateLimits: {
        attemptsPerIpAddress: variables.RATE_LIMIT_ATTEMPTS_PER_IP,
        refreshesPerIpAddress: variables.RATE_LIMIT_REFRESHES_PER_IP,
        emailsPerRecipient: variables.RATE_LIMIT_EMAILS_PER_RECIPIENT,
      },
      socketIdleTimeoutMs: MAX_MISSED_PING_COUNT * PING_INTERVAL_MS,
      operatorName: variables.OPERATOR_NAME,
      supportEmail: variables.SUPPORT_EMAIL,
      appleTeamId: variables.APPLE_TEAM_ID ?? null,
      androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    address: { host: variables.HOST, port: variables.PORT },
    poolSize: variables.DATABASE_POOL_SIZE,
    smtp: { url: variables.SMTP_URL, senderAddress: variables.MAIL_FROM },
    fcm: variables.FCM_CREDENTIALS_FILE
      ? {
          url: variables.FCM_URL,
          serviceAccount: readServiceAccount(variables.FCM_CREDENTIALS_FILE),
        }
      : null,
  };
}

function parseEnvironment(environment: NodeJS.ProcessEnv): v.InferOutput<typeof EnvironmentSchema> {
  const entries = Object.entries(environment)
    .map(([name, value = '']) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  const result = v.safeParse(EnvironmentSchema, Object.fromEntries(entries), {
    abortPipeEarly: true,
  });
  if (!result.success) {
    const lines = result.issues.map((issue) => `${issue.path?.[0].key}: ${issue.message}`);
    throw new Error(lines.join('\n'));
  }
  return result.output;
}

function prepareImageDirectory(directory: string): string {
  try {
    mkdirSync(directory, { recursive: true });
    accessSync(directory, constants.W_OK);
    return path.resolve(directory);
  } catch (cause) {
    throw new Error(`IMAGE_DIRECTORY: ${directory} is not a writable directory`, { cause });
  }
}

function readServiceAccount(filePath: string): FcmSettings['serviceAccount'] {
  try {
    return v.parse(ServiceAccountSchema, JSON.parse(readFileSync(filePath, 'utf8')));
  } catch {
    // The cause is omitted, because a parse error can quote the private key.
    throw new Error(`FCM_CREDENTIALS_FILE: ${filePath} is not a readable service account key`);
  }
}
