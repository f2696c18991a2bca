import type { Role } from '@child-meal-menu/contracts/device';
import { errors, jwtVerify, SignJWT } from 'jose';
import { subtle } from 'node:crypto';
import { LruMap } from 'toad-cache';
import type { Clock } from '../Dependencies';
import { ApiError } from '../http/ApiError';

const TOKEN_LIFETIME_MS = 15 * 60_000;
const ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 20_000;

export interface DeviceIdentity {
  id: string;
  role: Role;
  parentId: string | null;
  familyId: string | null;
}

type Claims = { device_id: string; role: Role; family_id: string | null };
/** exp is in seconds since the Unix epoch. */
type VerifiedClaims = Claims & { exp: number };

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

  // A device sends one token for its whole lifetime, and checking a signature is slow.
  const claimsByVerifiedToken = new LruMap<VerifiedClaims>(MAX_CACHED_TOKEN_COUNT);

  function issueToken(device: DeviceIdentity): Promise<string> {
    const claims: Claims = { device_id: device.id, role: device.role, family_id: device.familyId };
    return new SignJWT(claims)
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(device.parentId ?? device.id)
      .setExpirationTime(new Date(clock.now() + TOKEN_LIFETIME_MS))
      .sign(key);
  }

  async function verifyToken(token: string): Promise<Claims> {
    const cachedClaims = claimsByVerifiedToken.get(token);
    if (cachedClaims && clock.now() < cachedClaims.exp * 1000) {
      return cachedClaims;
    }
    try {
      const options = { algorithms: [ALGORITHM], currentDate: new Date(clock.now()) };
      const { payload } = await jwtVerify<VerifiedClaims>(token, key, options);
      claimsByVerifiedToken.set(token, payload);
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError
        ? new ApiError('token_invalid', `The access token is missing or invalid: ${error.code}`)
        : error;
    }
  }

  return { issueToken, verifyToken };
}
