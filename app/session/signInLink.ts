import {
  APP_URL_SCHEME,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_PATH,
} from '@child-meal-menu/contracts/session';

const CODE_PATTERN = new RegExp(`#code=([0-9A-Z]{${SIGN_IN_CODE_LENGTH}})\\b`, 'i');

/**
 * Returns the code in a sign-in link of serverUrl or of the app's scheme, or null for any other
 * url. It compares strings, because React Native's URL parses host and path for http(s) only.
 */
export function parseSignInLink(url: string, serverUrl: string): string | null {
  const address = url.replace(/\/?[?#].*$/, '').toLowerCase();
  const signInAddresses = [serverUrl + SIGN_IN_PATH, `${APP_URL_SCHEME}:/${SIGN_IN_PATH}`];
  if (!signInAddresses.some((candidate) => candidate.toLowerCase() === address)) return null;
  return CODE_PATTERN.exec(url)?.[1] ?? null;
}
