import { createIntegerSchema } from '@child-meal-menu/contracts/primitives';
import ipaddr from 'ipaddr.js';
import { isIP } from 'node:net';
import * as v from 'valibot';
import { DEFAULT_POOL_SIZE } from '../database/createDatabase';
import { isLoopbackUrl } from './isLoopbackUrl';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const MAX_COUNT = 1_000_000_000;
const NAMED_PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

// A setting that can hold a password has its own message, because the default quotes the value.

const SecretSchema = v.pipe(
  v.string(),
  v.minLength(MIN_SECRET_LENGTH, `expected at least ${MIN_SECRET_LENGTH} characters`),
);

const OriginSchema = v.pipe(
  createUrlSchema('https:', 'http:'),
  v.check((url) => /^https:/i.test(url) || isLoopbackUrl(url), 'expected an https:// URL'),
  v.check((url) => new URL(url).pathname === '/', 'expected a URL with no path'),
  v.transform((url) => new URL(url).origin),
);

const AddressSchema = v.pipe(v.string(), v.rfcEmail('expected one email address with no name'));

const ProxySchema = v.pipe(
  v.string(),
  v.check(
    (proxy) => NAMED_PROXY_RANGES.includes(proxy) || isIP(proxy) !== 0 || ipaddr.isValidCIDR(proxy),
    `expected IP addresses, CIDR ranges or ${NAMED_PROXY_RANGES.join(', ')}`,
  ),
);

const FingerprintSchema = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'expected SHA-256 fingerprints such as AB:CD:...'),
);

export const EnvironmentSchema = v.object(
  {
    DATABASE_URL: createUrlSchema('postgres:', 'postgresql:'),
    PUBLIC_URL: OriginSchema,
    SIGNING_SECRET: SecretSchema,
    OPERATOR_SECRET: SecretSchema,
    IMAGE_DIRECTORY: v.string(),
    SMTP_URL: createUrlSchema('smtps:', 'smtp:'),
    MAIL_FROM: AddressSchema,
    OPERATOR_NAME: v.string(),
    SUPPORT_EMAIL: AddressSchema,
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: createNumberSchema(8080, 0, MAX_PORT),
    TRUSTED_PROXIES: createListSchema(ProxySchema, 'loopback'),
    LOG_LEVEL: v.optional(v.picklist(['error', 'warn', 'info', 'debug']), 'info'),
    DATABASE_POOL_SIZE: createNumberSchema(DEFAULT_POOL_SIZE, 2, MAX_COUNT),
    FCM_CREDENTIALS_FILE: v.optional(v.string()),
    FCM_URL: v.optional(OriginSchema, 'https://fcm.googleapis.com'),
    APPLE_TEAM_ID: v.optional(
      v.pipe(v.string(), v.regex(/^[0-9A-Z]{10}$/, 'expected 10 capital letters and digits')),
    ),
    ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(FingerprintSchema, ''),
    RATE_LIMIT_ATTEMPTS_PER_IP: createNumberSchema(30, 1, MAX_COUNT),
    RATE_LIMIT_REFRESHES_PER_IP: createNumberSchema(1000, 1, MAX_COUNT),
    RATE_LIMIT_EMAILS_PER_RECIPIENT: createNumberSchema(5, 1, MAX_COUNT),
  },
  'required but not set',
);

function createUrlSchema(...protocols: string[]): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (url) => URL.canParse(url) && protocols.includes(new URL(url).protocol),
      `expected a URL that starts with ${protocols.join('// or ')}//`,
    ),
  );
}

function createNumberSchema(
  defaultValue: number,
  minValue: number,
  maxValue: number,
): v.GenericSchema<string | undefined, number> {
  const schema = v.pipe(v.string(), v.toNumber(), createIntegerSchema(minValue, maxValue));
  return v.optional(schema, String(defaultValue));
}

/** A comma-separated list. */
function createListSchema(
  itemSchema: v.GenericSchema<string>,
  defaultValue: string,
): v.GenericSchema<string | undefined, string[]> {
  const splitList = (text: string): string[] => text.split(/\s*,\s*/).filter(Boolean);
  return v.optional(v.pipe(v.string(), v.transform(splitList), v.array(itemSchema)), defaultValue);
}
