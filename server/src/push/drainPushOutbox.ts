import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Dependencies } from '../Dependencies';
import type { Notifier, PushResult, PushType } from './Notifier';

export const PUSH_INTERVAL_MS = 10_000;
const BATCH_SIZE = 50;
/** How long a claimed push is hidden from other instances. It exceeds the notifier's timeouts. */
const CLAIM_DURATION_MS = 120_000;
const FIRST_RETRY_DELAY_MS = 10_000;
/** The delay doubles, so the last attempt is about 85 minutes after the first. */
const MAX_ATTEMPT_COUNT = 10;

interface ClaimedPush {
  id: number;
  type: PushType;
  sentMenuId: string;
  attemptCount: number;
  /** Null if the device was revoked or lost its token after the push was enqueued. */
  token: string | null;
}

/** Attempts every push that is due. Several instances can drain at once. */
export async function drainPushOutbox(
  dependencies: Dependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  let pushes: ClaimedPush[];
  do {
    pushes = await claimDuePushes(dependencies);
    await Promise.all(
      pushes.map(async (push) => {
        const result = await attemptPush(dependencies.notifier, push);
        if (result.status === 'rejected' || result.status === 'unavailable') {
          logger.warn({ ...result, attemptCount: push.attemptCount }, 'A push was not delivered');
        }
        await recordResult(dependencies, push, result);
      }),
    );
  } while (pushes.length === BATCH_SIZE);
}

async function claimDuePushes({ database, clock }: Dependencies): Promise<ClaimedPush[]> {
  const { rows } = await sql<ClaimedPush>`
    with due as (
      select id from pushes where next_attempt_at <= ${clock.now()}
      order by next_attempt_at limit ${sql.lit(BATCH_SIZE)} for update skip locked
    )
    update pushes
    set attempt_count = attempt_count + 1, next_attempt_at = ${clock.now() + CLAIM_DURATION_MS}
    from due, devices
    where pushes.id = due.id and devices.id = pushes.device_id
    returning pushes.id, type, menu_id as "sentMenuId", attempt_count as "attemptCount",
      push_token as token
  `.execute(database);
  return rows;
}

async function attemptPush(
  notifier: Notifier,
  { token, type, sentMenuId }: ClaimedPush,
): Promise<PushResult> {
  if (token === null) {
    return { status: 'rejected', reason: 'The device has no push token' };
  }
  try {
    return await notifier.sendPush({ token, type, sentMenuId });
  } catch (error) {
    return { status: 'unavailable', reason: String(error) };
  }
}

async function recordResult(
  { database, clock }: Dependencies,
  push: ClaimedPush,
  result: PushResult,
): Promise<void> {
  if (result.status === 'unavailable' && push.attemptCount < MAX_ATTEMPT_COUNT) {
    const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (push.attemptCount - 1);
    await database
      .updateTable('pushes')
      .set({ next_attempt_at: clock.now() + Math.max(backoffMs, result.retryAfterMs ?? 0) })
      .where('id', '=', push.id)
      .execute();
    return;
  }
  if (result.status === 'unregistered') {
    await database
      .updateTable('devices')
      .set({ push_token: null })
      .where('push_token', '=', push.token)
      .execute();
  }
  await database.deleteFrom('pushes').where('id', '=', push.id).execute();
}
