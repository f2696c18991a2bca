import type { LogLevel } from 'fastify';

/** Requests allowed in one rate limit window. */
interface RateLimits {
  /** For each of /session/request, /session/verify and /pair. */
  attemptsPerIpAddress: number;
  refreshesPerIpAddress: number;
  emailsPerRecipient: number;
}

export interface ServerConfig {
  /** The notification listener opens its own connection to this address. */
  databaseUrl: string;
  /** The origin of emailed links, with no trailing slash. */
  publicUrl: string;
  /** Signs access tokens and keys the hashes of sign-in codes and rate limit subjects. */
  signingSecret: string;
  operatorSecret: string;
  imageDirectory: string;
  libraryImageDirectory: string;
  fontDirectory: string;
  /** The addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  logLevel: LogLevel;
  rateLimits: RateLimits;
  /** A socket that sends nothing for this long, in real time, is closed. */
  socketIdleTimeoutMs: number;
  operatorName: string;
  supportEmail: string;
  appleTeamId: string | null;
  androidCertificateFingerprints: string[];
}
