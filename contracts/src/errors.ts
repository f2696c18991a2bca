import * as v from 'valibot';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  /** A sign-in or family code that is wrong, expired or used. */
  code_invalid: 400,
  /** A missing, malformed or expired access token. The client renews it. */
  token_invalid: 401,
  device_revoked: 401,
  role_forbidden: 403,
  not_found: 404,
  family_required: 409,
  choice_exists: 409,
  image_missing: 409,
  image_limit_reached: 409,
  request_too_large: 413,
  image_too_large: 413,
  image_invalid: 415,
  choice_invalid: 422,
  pairing_locked: 429,
  rate_limited: 429,
  internal_error: 500,
  /** The database or the mail server is unreachable. */
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const ErrorResponseSchema = v.object({
  error: v.object({
    code: v.picklist(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: v.string(),
    /** The dot path of the invalid field, for invalid_request. */
    field: v.optional(v.string()),
  }),
});
export type ErrorResponse = v.InferOutput<typeof ErrorResponseSchema>;
