import type { PairRequest, PairResponse } from '@child-meal-menu/contracts/pairing';
import type { DeviceIdentity } from '../auth/accessTokens';
import { createRevokedError, findDeviceByCredentials } from '../auth/authenticate';
import { revokeDevice } from '../devices/revokeDevice';
import { saveDevice } from '../devices/saveDevice';
import { writeToFamily, type FamilyWrite } from '../family/familyWrite';
import { ApiError } from '../http/ApiError';
import type { ServerContext } from '../ServerContext';
import { findFamilyIdByCode, redeemPairCode } from './pairCodes';
import { clearFailures, enforceLockout, recordFailure } from './pairingLockout';

export async function pairTablet(
  context: ServerContext,
  request: PairRequest,
): Promise<PairResponse> {
  await enforceLockout(context, request.deviceId);
  const familyId =
    (await joinFamily(context, request)) ?? (await findEarlierPairing(context, request));
  if (!familyId) {
    await recordFailure(context, request.deviceId);
    throw new ApiError('code_invalid', 'code is wrong, expired or used');
  }
  await clearFailures(context, request.deviceId);
  const accessToken = await context.accessTokens.issueToken(identifyTablet(request, familyId));
  return { accessToken, familyId };
}

/** Returns the id of the family joined, or null if the code cannot be redeemed. */
async function joinFamily(context: ServerContext, request: PairRequest): Promise<string | null> {
  const familyId = await findFamilyIdByCode(context, request.code);
  if (!familyId) {
    return null;
  }
  return writeToFamily(context, familyId, async (write) => {
    if (!(await redeemPairCode(write, request.code))) {
      return null;
    }
    await rejectFamilyChange(write, request);
    await revokeOtherTablet(write, request.deviceId);
    await saveDevice(write.transaction, identifyTablet(request, familyId), request, write.now);
    return familyId;
  });
}

/** A tablet that missed the response repeats its request after the code has been used. */
async function findEarlierPairing(
  { database }: ServerContext,
  request: PairRequest,
): Promise<string | null> {
  const device = await findDeviceByCredentials(database, request);
  return device?.role === 'child' ? device.familyId : null;
}

/**
 * Keeps a delayed request from moving a tablet out of the family that it has joined since.
 * A tablet that is still waiting for the response repeats its request with new credentials.
 */
async function rejectFamilyChange(write: FamilyWrite, request: PairRequest): Promise<void> {
  const device = await findDeviceByCredentials(write.transaction, request);
  if (device && device.familyId !== write.familyId) {
    throw createRevokedError();
  }
}

async function revokeOtherTablet(write: FamilyWrite, deviceId: string): Promise<void> {
  const tablet = await write.transaction
    .selectFrom('devices')
    .select('id')
    .where('family_id', '=', write.familyId)
    .where('role', '=', 'child')
    .where('revoked_at', 'is', null)
    .where('id', '!=', deviceId)
    .executeTakeFirst();
  if (tablet) {
    await revokeDevice(write, tablet.id);
  }
}

function identifyTablet({ deviceId }: PairRequest, familyId: string): DeviceIdentity {
  return { id: deviceId, role: 'child', parentId: null, familyId };
}
