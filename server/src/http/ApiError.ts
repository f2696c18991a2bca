import type { ErrorCode } from '@child-meal-menu/contracts/errors';

interface ErrorDetails {
  /** The dot path of the invalid field. */
  field?: string;
  retryAfterMs?: number;
}

/** An expected failure, sent to the client as an ErrorResponse. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError('invalid_request', `${field}: ${message}`, { field });
}
