import * as v from 'valibot';
import { createCodeSchema } from './codes';
import { DeviceCredentialsSchema, DeviceNameSchema } from './device';
import { CounterSchema, UuidSchema } from './primitives';
import { AccessTokenResponseSchema } from './session';

export const PAIR_CODE_LENGTH = 6;

/** maxFailureCount wrong codes within windowMs lock pairing for durationMs. */
export const PAIR_LOCKOUT = { maxFailureCount: 5, windowMs: 10 * 60_000, durationMs: 5 * 60_000 };

const PairCodeSchema = createCodeSchema(PAIR_CODE_LENGTH);

/** POST /pair-codes. A new code invalidates the family's earlier codes. */
export const PairCodeRequestSchema = v.object({ id: UuidSchema });

/** The lifetime is relative, so that the countdown is right on a phone whose clock is wrong. */
export const PairCodeResponseSchema = v.object({
  code: PairCodeSchema,
  expiresInMs: CounterSchema,
});
export type PairCodeResponse = v.InferOutput<typeof PairCodeResponseSchema>;

/** POST /pair. */
export const PairRequestSchema = v.object({
  ...DeviceCredentialsSchema.entries,
  deviceName: DeviceNameSchema,
  code: PairCodeSchema,
});
export type PairRequest = v.InferOutput<typeof PairRequestSchema>;

export const PairResponseSchema = v.object({
  ...AccessTokenResponseSchema.entries,
  familyId: UuidSchema,
});
export type PairResponse = v.InferOutput<typeof PairResponseSchema>;
