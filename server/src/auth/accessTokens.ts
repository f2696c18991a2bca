import type { Role } from '@child-meal-menu/contracts/device';
import { errors, jwtVerify, SignJWT } from 'jose';
import { subtle } from 'node:crypto';
import type { Clock } from '../Dependencies';
import { ApiError } from '../http/ApiError';

const TOKEN_LIFETIME_MS = 15 * 60_000;
const ALGORITHM = 'HS256';

export interface DeviceIdentity {
  id: string;
  role: Role;
  parentId: string | null;
  familyId: string | null;
}

type Claims = { device_id: string; role: Role; family_id: string | null };

export interface AccessTokens {
  issueToken(device: DeviceIdentity): Promise<string>;
  /** Throws token_invalid. */
  verifyToken(token: string): Promise<Claims>;
}

export async function createAccessTokens(secret: string, clock: Clock): Promise<AccessTokens> {
  // Given bytes instead of a key, jose imports them again for every token.
  const key = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  function issueToken(device: DeviceIdentity): Promise<string> {
    const claims: Claims = { device_id: device.id, role: device.role, family_id: device.familyId };
    return new SignJWT(claims)
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(device.parentId ?? device.id)
      .setExpirationTime(new Date(clock.now() + TOKEN_LIFETIME_MS))
      .sign(key);
  }

  async function verifyToken(token: string): Promise<Claims> {
    try {
      const options = { algorithms: [ALGORITHM], currentDate: new Date(clock.now()) };
      return (await jwtVerify<Claims>(token, key, options)).payload;
    } catch (error) {
      throw error instanceof errors.JOSEError
        ? new ApiError('token_invalid', `The access token is missing or invalid: ${error.code}`)
        : error;
    }
  }

  return { issueToken, verifyToken };
}
