import type {
  FastifyError,
  FastifyLoggerOptions,
  FastifyReply,
  FastifyRequest,
  HookHandlerDoneFunction,
  LogLevel,
} from 'fastify';

export function createLoggerOptions(level: LogLevel): FastifyLoggerOptions {
  return {
    level,
    serializers: {
      // Other properties can hold personal data: a PostgreSQL error's detail quotes the row.
      err: ({ name, code, message, stack = '' }: FastifyError) => ({
        type: name,
        code,
        message,
        stack,
      }),
      // The default includes the client's IP address and the URL.
      req: ({ method }) => ({ method }),
    },
  };
}

/** Logs the route's pattern instead of the URL, so that no id or client text reaches the log. */
export function logResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'Request completed',
  );
  done();
}
