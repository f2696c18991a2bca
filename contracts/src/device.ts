import * as v from 'valibot';
import { TimestampSchema, UuidSchema } from './primitives';
import { createRequiredTextSchema } from './text';

export const MAX_DEVICE_NAME_LENGTH = 60;

export const DeviceNameSchema = createRequiredTextSchema(
  MAX_DEVICE_NAME_LENGTH,
  'Invalid deviceName: expected at least 1 character',
);

/** Made by the client before its first request. Also the body of POST /session/refresh. */
export const DeviceCredentialsSchema = v.object({
  deviceId: UuidSchema,
  deviceSecret: v.pipe(
    v.string(),
    v.regex(/^[0-9a-f]{64}$/, 'Invalid deviceSecret: expected 64 hex digits'),
  ),
});
export type DeviceCredentials = v.InferOutput<typeof DeviceCredentialsSchema>;

export const DeviceSchema = v.object({
  id: UuidSchema,
  role: v.picklist(['parent', 'child']),
  name: DeviceNameSchema,
  pairedAt: TimestampSchema,
  /** Updated by the device's syncs, at most once a minute. */
  lastSeenAt: TimestampSchema,
});
export type Device = v.InferOutput<typeof DeviceSchema>;
export type Role = Device['role'];

/** PUT /push-token. */
export const PushTokenRequestSchema = v.object({
  token: v.pipe(
    v.string(),
    v.regex(/^[!-~]{1,4096}$/, 'Invalid token: expected 1 to 4096 ASCII characters'),
  ),
});
export type PushTokenRequest = v.InferOutput<typeof PushTokenRequestSchema>;
