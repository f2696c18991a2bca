import { CODE_ALPHABET } from '@child-meal-menu/contracts/codes';
import { createHash, createHmac, randomInt } from 'node:crypto';

export function generateCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** For long random secrets. It has no key, so changing signingSecret signs no device out. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** For values few enough to enumerate, such as codes, email addresses and IP addresses. */
export function hashWithKey(key: string, value: string): string {
  return createHmac('sha256', key).update(value).digest('hex');
}
