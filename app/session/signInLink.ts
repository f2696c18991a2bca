import {
  APP_URL_SCHEME,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_PATH,
} from '@child-meal-menu/contracts/session';

// A pattern, because React Native's URL parses host and path for http(s) only. Any host matches:
// the links' public address can differ from the app's serverUrl, which alone receives the code.
const LINK_PATTERN = new RegExp(
  `^(?:https?://[^/]+|${APP_URL_SCHEME}:/)${SIGN_IN_PATH}/?(?:\\?[^#]*)?` +
    `#code=([0-9A-Z]{${SIGN_IN_CODE_LENGTH}})\\b`,
  'i',
);

/** Returns the code in a sign-in link, or null for any other url. */
export function parseSignInLink(url: string): string | null {
  return LINK_PATTERN.exec(url)?.[1] ?? null;
}
