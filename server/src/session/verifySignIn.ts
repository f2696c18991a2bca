import type { VerifyRequest, VerifyResponse } from '@child-meal-menu/contracts/session';
import type { DeviceIdentity } from '../auth/accessTokens';
import { findDeviceByCredentials } from '../auth/authenticate';
import type { Database } from '../database/Database';
import { saveDevice } from '../devices/saveDevice';
import { incrementRevision } from '../family/familyWrite';
import { lockAccount, type Account } from '../family/lockAccount';
import { ApiError } from '../http/ApiError';
import type { ServerContext } from '../ServerContext';
import { redeemSignInCode } from './signInCodes';

export async function verifySignIn(
  context: ServerContext,
  request: VerifyRequest,
): Promise<VerifyResponse> {
  const account = await context.database.transaction().execute(async (transaction) => {
    const email = await redeemSignInCode(context, transaction, request);
    return email
      ? addPhone(transaction, email, request, context.clock.now())
      : findEarlierSignIn(transaction, request);
  });
  // Thrown after the commit, so that the failed attempt stays counted.
  if (!account) {
    throw new ApiError('code_invalid', 'code is wrong, expired or used');
  }
  const accessToken = await context.accessTokens.issueToken(identifyPhone(request, account));
  return { accessToken, email: account.email, family: account.family };
}

async function addPhone(
  transaction: Database,
  email: string,
  request: VerifyRequest,
  now: number,
): Promise<Account> {
  const parent = await transaction
    .insertInto('parents')
    .values({ email, created_at: now })
    // Unlike doNothing, an update returns the existing row.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const account = await lockAccount(transaction, parent.id);
  if (account.family) {
    await incrementRevision(transaction, account.family.id);
  }
  await saveDevice(transaction, identifyPhone(request, account), request, now);
  return account;
}

/** A phone that missed the response repeats its request after the code has been used. */
async function findEarlierSignIn(
  transaction: Database,
  request: VerifyRequest,
): Promise<Account | undefined> {
  const device = await findDeviceByCredentials(transaction, request);
  return device?.role === 'parent' ? lockAccount(transaction, device.parentId) : undefined;
}

function identifyPhone({ deviceId }: VerifyRequest, { parentId, family }: Account): DeviceIdentity {
  return { id: deviceId, role: 'parent', parentId, familyId: family?.id ?? null };
}
