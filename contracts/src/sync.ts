import * as v from 'valibot';
import { DeviceSchema } from './device';
import { EntitlementSchema } from './entitlement';
import { FamilySchema } from './family';
import { MenuSchema } from './menu';
import { CounterSchema } from './primitives';
import { SentMenuSchema } from './sentMenu';

/** GET /sync?sinceRevision= for a parent. Only sentMenus is incremental. */
export const ParentSyncResponseSchema = v.object({
  revision: CounterSchema,
  family: FamilySchema,
  devices: v.array(DeviceSchema),
  entitlement: EntitlementSchema,
  sentMenus: v.array(SentMenuSchema),
});
export type ParentSyncResponse = v.InferOutput<typeof ParentSyncResponseSchema>;

/** GET /sync for a child: always the complete state. */
export const ChildSyncResponseSchema = v.object({
  revision: CounterSchema,
  activeMenu: v.nullable(MenuSchema),
  isSpeechEnabled: v.boolean(),
  entitlementStatus: EntitlementSchema.entries.status,
});
export type ChildSyncResponse = v.InferOutput<typeof ChildSyncResponseSchema>;

/** The response of every write that returns no data. A captive portal's page does not match it. */
export const AcknowledgementSchema = v.object({ acknowledged: v.literal(true) });
export type Acknowledgement = v.InferOutput<typeof AcknowledgementSchema>;
