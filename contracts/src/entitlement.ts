import * as v from 'valibot';
import { TimestampSchema } from './primitives';

/** What the phone last read from the store. Also the body of PUT /entitlement. */
export const EntitlementSchema = v.object({
  status: v.picklist(['none', 'trial', 'active', 'expired']),
  plan: v.nullable(v.picklist(['monthly', 'annual'])),
  trialEndsAt: v.nullable(TimestampSchema),
  expiresAt: v.nullable(TimestampSchema),
  /** The time of the successful billing check. The server keeps the latest. */
  checkedAt: TimestampSchema,
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  plan: null,
  trialEndsAt: null,
  expiresAt: null,
  checkedAt: 0,
};
