import { sql } from 'kysely';
import { hashWithKey } from '../auth/secrets';
import type { Dependencies } from '../Dependencies';

/** Counts events for each subject in a fixed window that starts at the subject's first event. */
export interface Counter {
  name: string;
  windowMs: number;
}

export async function incrementCounter(
  dependencies: Dependencies,
  counter: Counter,
  subject: string,
): Promise<{ count: number; remainingMs: number }> {
  const now = dependencies.clock.now();
  const isExpired = sql`rate_limits.expires_at <= ${now}`;
  const row = await dependencies.database
    .insertInto('rate_limits')
    .values({
      key: createKey(dependencies, counter, subject),
      count: 1,
      expires_at: now + counter.windowMs,
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isExpired} then 1 else rate_limits.count + 1 end`,
        expires_at: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
  return { count: row.count, remainingMs: row.expires_at - now };
}

/** Returns 0 if subject has no open window. */
export async function getRemainingWindowMs(
  dependencies: Dependencies,
  counter: Counter,
  subject: string,
): Promise<number> {
  const row = await dependencies.database
    .selectFrom('rate_limits')
    .select('expires_at')
    .where('key', '=', createKey(dependencies, counter, subject))
    .executeTakeFirst();
  return row ? Math.max(0, row.expires_at - dependencies.clock.now()) : 0;
}

export async function resetCounter(
  dependencies: Dependencies,
  counter: Counter,
  subject: string,
): Promise<void> {
  await dependencies.database
    .deleteFrom('rate_limits')
    .where('key', '=', createKey(dependencies, counter, subject))
    .execute();
}

/** Hashed, because a subject is an email address, an IP address or a device id. */
function createKey({ config }: Dependencies, counter: Counter, subject: string): string {
  return `${counter.name}:${hashWithKey(config.signingSecret, `${counter.name}:${subject}`)}`;
}
