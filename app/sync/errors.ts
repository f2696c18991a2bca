import type { ErrorCode } from '@child-meal-menu/contracts/errors';

/** The server answered with a named error. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(`${code}: ${message}`);
    this.code = code;
  }
}

/** No valid answer arrived: no connection, a timeout, or a response that is not the server's. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
