import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@child-meal-menu/contracts/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../database/isConnectionError';
import { ApiError, createFieldError } from './ApiError';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Replaces request_too_large for a body over the route's bodyLimit. */
    bodyLimitErrorCode?: 'image_too_large';
  }
}

const URL_ERROR_CODES = ['FST_ERR_BAD_URL', 'FST_ERR_MAX_PARAM_LENGTH'];

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } =
    error instanceof ApiError ? error : convertError(error, request);
  if (details.retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(details.retryAfterMs / 1000));
  }
  const response: ErrorResponse = { error: { code, message, field: details.field } };
  reply.code(HTTP_STATUS_BY_ERROR_CODE[code]).send(response);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `No ${request.method} route matches this path`);
}

function convertError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit, config } = request.routeOptions;
    const code = config.bodyLimitErrorCode ?? 'request_too_large';
    return new ApiError(code, `body must be at most ${bodyLimit} bytes`, { field: 'body' });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createFieldError(URL_ERROR_CODES.includes(error.code) ? 'url' : 'body', error.message);
  }
  request.log.error({ err: error }, 'Request failed');
  return isConnectionError(error)
    ? new ApiError('service_unavailable', 'The database is unreachable')
    : new ApiError('internal_error', `Request ${request.id} failed`);
}
