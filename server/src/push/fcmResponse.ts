import * as v from 'valibot';
import type { PushResult } from './Notifier';

/** FCM asks for this delay after a 429 that has no Retry-After. */
const QUOTA_RETRY_DELAY_MS = 60_000;
/** A 401 is not among them: a new access token or a repaired APNs key resolves it. */
const PERMANENT_STATUSES = [400, 403, 404];

const ErrorBodySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    error: v.object({ details: v.array(v.object({ errorCode: v.optional(v.string()) })) }),
  }),
);

export async function parseFcmResponse(response: Response): Promise<PushResult> {
  const body = await response.text();
  if (response.ok) {
    return { status: 'delivered' };
  }
  // The status alone is not enough: a wrong project id is also a 404.
  const errorCode = findErrorCode(body);
  if (errorCode === 'UNREGISTERED') {
    return { status: 'unregistered' };
  }
  const reason = `FCM answered ${response.status} ${errorCode ?? 'with no errorCode'}`;
  return PERMANENT_STATUSES.includes(response.status)
    ? { status: 'rejected', reason }
    : { status: 'unavailable', reason, retryAfterMs: getRetryDelayMs(response) };
}

function findErrorCode(body: string): string | undefined {
  const result = v.safeParse(ErrorBodySchema, body);
  return result.success
    ? result.output.error.details.find((detail) => detail.errorCode)?.errorCode
    : undefined;
}

function getRetryDelayMs({ headers, status }: Response): number | undefined {
  const delaySeconds = Number(headers.get('retry-after'));
  if (delaySeconds > 0) {
    return Math.ceil(delaySeconds * 1000);
  }
  return status === 429 ? QUOTA_RETRY_DELAY_MS : undefined;
}
