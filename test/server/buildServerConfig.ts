import path from 'node:path';
import type { ServerConfig } from '../../server/src/ServerConfig';

const UNLIMITED = 1_000_000;

type RequiredSettings = Pick<ServerConfig, 'databaseUrl' | 'imageDirectory'>;

/** A configuration for loopback use, with fixed secrets. Run from the project's root directory. */
export function buildServerConfig(
  overrides: RequiredSettings & Partial<ServerConfig>,
): ServerConfig {
  return {
    publicUrl: 'https://menu.example.com',
    signingSecret: 'signing-secret-for-local-use-only',
    operatorSecret: 'operator-secret-for-local-use-only',
    libraryImageDirectory: path.resolve('catalog/images'),
    fontDirectory: path.resolve('assets/fonts'),
    trustedProxies: [],
    logLevel: 'silent',
    rateLimits: {
      attemptsPerIpAddress: UNLIMITED,
      refreshesPerIpAddress: UNLIMITED,
      emailsPerRecipient: UNLIMITED,
    },
    socketIdleTimeoutMs: 10 * 60_000,
    operatorName: 'Example Ltd',
    supportEmail: 'support@example.com',
    appleTeamId: null,
    androidCertificateFingerprints: [],
    ...overrides,
  };
}
