import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Dependencies } from '../Dependencies';
import { ApiError } from '../http/ApiError';
import { incrementCounter, resetCounter, type Counter } from './counters';

const WINDOW_MS = 15 * 60_000;
const EMAIL_COUNTER: Counter = { name: 'email', windowMs: WINDOW_MS };
const NETWORK_PREFIX_BYTES = 8;

/** Counts request against its route's limit for the client's IP address. Throws rate_limited. */
export function enforceIpAddressLimit(
  dependencies: Dependencies,
  request: FastifyRequest,
  maxCount: number,
): Promise<void> {
  const counter = { name: `${request.routeOptions.url}`, windowMs: WINDOW_MS };
  return enforceLimit(dependencies, counter, getNetworkPrefix(request.ip), maxCount);
}

/** Counts one message to email. Throws rate_limited. */
export function enforceEmailLimit(dependencies: Dependencies, email: string): Promise<void> {
  const maxCount = dependencies.config.rateLimits.emailsPerRecipient;
  return enforceLimit(dependencies, EMAIL_COUNTER, email, maxCount);
}

export function resetEmailLimit(dependencies: Dependencies, email: string): Promise<void> {
  return resetCounter(dependencies, EMAIL_COUNTER, email);
}

async function enforceLimit(
  dependencies: Dependencies,
  counter: Counter,
  subject: string,
  maxCount: number,
): Promise<void> {
  const { count, remainingMs } = await incrementCounter(dependencies, counter, subject);
  if (count > maxCount) {
    const message = `The limit for ${counter.name} is ${maxCount} requests in ${WINDOW_MS} ms`;
    throw new ApiError('rate_limited', message, { retryAfterMs: remainingMs });
  }
}

/** Returns a whole IPv4 address, or the /64 of an IPv6 address, all of which one client controls. */
function getNetworkPrefix(ipAddress: string): string {
  return ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress).toByteArray().slice(0, NETWORK_PREFIX_BYTES).join('.')
    : ipAddress;
}
