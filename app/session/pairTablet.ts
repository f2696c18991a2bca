import { PairResponseSchema, type PairRequest } from '@child-meal-menu/contracts/pairing';
import { ApiError, hasErrorCode, NetworkError } from '../sync/errors';
import { readOrCreateCredentials, retireCredentials } from './credentials';
import { getDeviceName } from './deviceName';
import { advanceSession, SESSION, type Installation } from './installation';
import { addPairFailure, isPairingLocked, lockPairing, PAIR_ATTEMPTS } from './pairLockout';

export type PairResult = 'paired' | 'codeInvalid' | 'locked' | 'unreachable';

/** Shows Join in place of Welcome. */
export function startJoining({ store }: Installation): Promise<void> {
  return store.write((transaction) => {
    retireCredentials(transaction);
    transaction.setValue(SESSION, { status: 'joining', isRoleFixed: false });
  });
}

/** Returns from Join to Welcome, unless this device has ever been paired. */
export function cancelJoining({ store }: Installation): Promise<void> {
  return store.write((transaction) => {
    const session = transaction.getValue(SESSION);
    if (session.status !== 'joining' || session.isRoleFixed) return;
    retireCredentials(transaction);
    transaction.setValue(SESSION, { status: 'signedOut' });
  });
}

/** Rejects only if the device's own storage fails. */
export async function pairTablet(installation: Installation, code: string): Promise<PairResult> {
  const { store, services } = installation;
  if (isPairingLocked(store.getValue(PAIR_ATTEMPTS), services.clock.now())) return 'locked';
  try {
    await redeemPairCode(installation, code).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'device_revoked')) throw error;
      // An earlier attempt paired these credentials, its response was lost, and they were revoked.
      await store.write(retireCredentials);
      await redeemPairCode(installation, code);
    });
    return 'paired';
  } catch (error) {
    if (hasErrorCode(error, 'code_invalid', 'pairing_locked', 'rate_limited')) {
      return recordPairFailure(installation, error);
    }
    if (error instanceof NetworkError || error instanceof ApiError) return 'unreachable';
    throw error;
  }
}

async function redeemPairCode(installation: Installation, code: string): Promise<void> {
  const session = installation.store.getValue(SESSION);
  const body: PairRequest = {
    ...(await readOrCreateCredentials(installation)),
    deviceName: getDeviceName(installation.services.deviceInfo),
    code,
  };
  const { familyId } = await installation.http.requestJson(
    { method: 'POST', path: '/pair', body },
    PairResponseSchema,
  );
  await installation.store.write((transaction) => {
    advanceSession(transaction, session, { status: 'child', familyId });
    transaction.setValue(PAIR_ATTEMPTS, PAIR_ATTEMPTS.defaultContent);
  });
}

function recordPairFailure(
  { store, services }: Installation,
  error: ApiError,
): Promise<PairResult> {
  const now = services.clock.now();
  return store.write((transaction) => {
    const attempts =
      error.code === 'code_invalid'
        ? addPairFailure(transaction.getValue(PAIR_ATTEMPTS), now)
        : lockPairing(now);
    transaction.setValue(PAIR_ATTEMPTS, attempts);
    return isPairingLocked(attempts, now) ? 'locked' : 'codeInvalid';
  });
}
