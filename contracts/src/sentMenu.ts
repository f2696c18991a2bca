import * as v from 'valibot';
import { ChoiceSchema } from './choice';
import { MenuSchema } from './menu';
import { CounterSchema } from './primitives';

const MENU_STATUSES = ['sent', 'opened', 'done', 'cancelled'] as const;
export type MenuStatus = (typeof MENU_STATUSES)[number];

/** A menu with its state on the server. A cancelled menu that has a choice was answered late. */
export const SentMenuSchema = v.object({
  menu: MenuSchema,
  status: v.picklist(MENU_STATUSES),
  choice: v.nullable(ChoiceSchema),
});
export type SentMenu = v.InferOutput<typeof SentMenuSchema>;

/**
 * PUT /menus/:id. A Send whose sequenceNumber is not above the device's last Send or cancel
 * is stored as cancelled and leaves the active menu unchanged.
 */
export const SendMenuRequestSchema = v.object({ sequenceNumber: CounterSchema, menu: MenuSchema });
export type SendMenuRequest = v.InferOutput<typeof SendMenuRequestSchema>;

/**
 * POST /menus/:id/cancel. The Send may not have arrived, so an unknown id succeeds, and an active
 * menu that this device sent with a lower sequenceNumber, which that Send would have replaced,
 * is cancelled too.
 */
export const CancelMenuRequestSchema = v.object({ sequenceNumber: CounterSchema });
export type CancelMenuRequest = v.InferOutput<typeof CancelMenuRequestSchema>;

export function isActiveStatus(status: MenuStatus): boolean {
  return status === 'sent' || status === 'opened';
}
