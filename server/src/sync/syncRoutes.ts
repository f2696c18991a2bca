import { CounterSchema } from '@child-meal-menu/contracts/primitives';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { allowCallers, getFamilyDevice } from '../auth/accessControl';
import type { StoredDevice } from '../auth/authenticate';
import { parseInput } from '../http/parseInput';
import type { ServerContext } from '../ServerContext';
import { readChildState, readParentState } from './readSyncState';

const LAST_SEEN_INTERVAL_MS = 60_000;

const SyncQuerySchema = v.object({
  sinceRevision: v.pipe(v.optional(v.string(), '0'), v.digits(), v.toNumber(), CounterSchema),
});

export function registerSyncRoutes(server: FastifyInstance, context: ServerContext): void {
  server.get('/sync', allowCallers('parent', 'child'), async (request) => {
    const device = getFamilyDevice(request);
    const { sinceRevision } = parseInput(SyncQuerySchema, request.query);
    await updateLastSeen(context, device);
    return device.role === 'parent'
      ? readParentState(context.database, device.familyId, sinceRevision)
      : readChildState(context.database, device.familyId);
  });
}

/** Leaves the revision unchanged, so that one device's sync does not trigger another's. */
async function updateLastSeen(
  { database, clock }: ServerContext,
  device: StoredDevice,
): Promise<void> {
  if (clock.now() - device.lastSeenAt >= LAST_SEEN_INTERVAL_MS) {
    await database
      .updateTable('devices')
      .set({ last_seen_at: clock.now() })
      .where('id', '=', device.id)
      .execute();
  }
}
