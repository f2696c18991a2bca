import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

/** Keeps family data out of HTTP caches. Public files override cache-control. */
export function setDefaultHeaders(
  _request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  done();
}
