import { CODE_LIFETIME_MS } from '@child-meal-menu/contracts/codes';
import {
  SIGN_IN_CODE_LENGTH,
  type SignInRequest,
  type VerifyRequest,
} from '@child-meal-menu/contracts/session';
import { sql } from 'kysely';
import { generateCode, hashSecret, hashWithKey } from '../auth/secrets';
import type { Database } from '../database/Database';
import type { Dependencies } from '../Dependencies';

const MAX_ATTEMPT_COUNT = 5;

/** The device's earlier codes stay valid, because emails can arrive late or out of order. */
export async function createSignInCode(
  { database, config, clock }: Dependencies,
  { deviceId, deviceSecret, email }: SignInRequest,
): Promise<string> {
  const code = generateCode(SIGN_IN_CODE_LENGTH);
  await database
    .insertInto('sign_in_codes')
    .values({
      device_id: deviceId,
      secret_hash: hashSecret(deviceSecret),
      code_hash: hashWithKey(config.signingSecret, code),
      email,
      expires_at: clock.now() + CODE_LIFETIME_MS,
    })
    .execute();
  return code;
}

/**
 * Counts one attempt against each valid code of the device. If code matches one, deletes them all
 * and returns the address that it was sent to.
 */
export async function redeemSignInCode(
  { config, clock }: Dependencies,
  transaction: Database,
  { deviceId, deviceSecret, code }: VerifyRequest,
): Promise<string | undefined> {
  const validCodes = await transaction
    .updateTable('sign_in_codes')
    .set({ attempt_count: sql`attempt_count + 1` })
    .where('device_id', '=', deviceId)
    .where('secret_hash', '=', hashSecret(deviceSecret))
    .where('expires_at', '>', clock.now())
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .returning(['code_hash', 'email'])
    .execute();
  const codeHash = hashWithKey(config.signingSecret, code);
  const match = validCodes.find((row) => row.code_hash === codeHash);
  if (match) {
    await transaction.deleteFrom('sign_in_codes').where('device_id', '=', deviceId).execute();
  }
  return match?.email;
}
