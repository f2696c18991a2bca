import { hasErrorCode } from '../../sync/errors';

const RATE_LIMIT_MESSAGE = 'Too many tries for now. Wait 15 minutes, then try again.';

export const UNREACHABLE_MESSAGE = 'Couldn’t connect. Check your connection and try again.';

const INVALID_CODE_MESSAGES = {
  typed: 'That code is wrong or has expired. Check it, or send a new email.',
  link: 'That link has expired, or was requested on another device. Send a new email, and open it on this phone.',
};

export type CodeSource = keyof typeof INVALID_CODE_MESSAGES;

export function describeRequestError(error: unknown): string {
  return hasErrorCode(error, 'rate_limited')
    ? RATE_LIMIT_MESSAGE
    : 'Couldn’t send the link, try again';
}

export function describeVerifyError(error: unknown, source: CodeSource): string {
  if (hasErrorCode(error, 'code_invalid')) return INVALID_CODE_MESSAGES[source];
  return hasErrorCode(error, 'rate_limited') ? RATE_LIMIT_MESSAGE : UNREACHABLE_MESSAGE;
}
