import type { DeviceCredentials } from '@child-meal-menu/contracts/device';
import type { Database } from '../database/Database';
import { ApiError } from '../http/ApiError';
import type { ServerContext } from '../ServerContext';
import type { DeviceIdentity } from './accessTokens';
import { hashSecret } from './secrets';

export interface StoredDevice extends DeviceIdentity {
  secretHash: string;
  lastSeenAt: number;
  revokedAt: number | null;
}

export interface FamilyDevice extends StoredDevice {
  familyId: string;
}

export function createRevokedError(): ApiError {
  return new ApiError('device_revoked', 'The device is revoked or unknown');
}

/** Checks the device's row as well as accessToken, so that a revocation applies at once. */
export async function authenticateToken(
  { accessTokens, database }: ServerContext,
  accessToken: string,
): Promise<StoredDevice> {
  const claims = await accessTokens.verifyToken(accessToken);
  const device = await findDevice(database, claims.device_id);
  if (!device || device.revokedAt !== null) {
    throw createRevokedError();
  }
  // A token issued before the family was created stays valid.
  const isSameFamily = claims.family_id === null || claims.family_id === device.familyId;
  if (claims.role !== device.role || !isSameFamily) {
    throw new ApiError('token_invalid', 'The role or family_id claim does not match the device');
  }
  return device;
}

/** Returns undefined for a new deviceId. Throws device_revoked for a revoked device or a wrong secret. */
export async function findDeviceByCredentials(
  database: Database,
  { deviceId, deviceSecret }: DeviceCredentials,
): Promise<StoredDevice | undefined> {
  const device = await findDevice(database, deviceId);
  if (device && (device.revokedAt !== null || device.secretHash !== hashSecret(deviceSecret))) {
    throw createRevokedError();
  }
  return device;
}

export function requireFamily(device: StoredDevice): FamilyDevice {
  if (device.familyId === null) {
    throw new ApiError('family_required', 'The parent has no family: call POST /family first');
  }
  return { ...device, familyId: device.familyId };
}

function findDevice(database: Database, deviceId: string): Promise<StoredDevice | undefined> {
  return database
    .selectFrom('devices')
    .select([
      'id',
      'role',
      'parent_id as parentId',
      'family_id as familyId',
      'secret_hash as secretHash',
      'last_seen_at as lastSeenAt',
      'revoked_at as revokedAt',
    ])
    .where('id', '=', deviceId)
    .executeTakeFirst();
}
