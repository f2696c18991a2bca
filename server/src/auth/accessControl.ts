import type { Role } from '@child-meal-menu/contracts/device';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../http/ApiError';
import type { ServerContext } from '../ServerContext';
import {
  authenticateToken,
  requireFamily,
  type FamilyDevice,
  type StoredDevice,
} from './authenticate';
import { hashSecret } from './secrets';

type Caller = Role | 'operator' | 'anyone';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that names no caller is denied to everyone. */
    callers?: Caller[];
  }
}

/** Returns the route options that admit callers. */
export function allowCallers(...callers: Caller[]): { config: { callers: Caller[] } } {
  return { config: { callers } };
}

/** Authorizes each request before its body is read. */
export function registerAccessControl(server: FastifyInstance, context: ServerContext): void {
  server.decorateRequest('device', null);

  server.addHook('onRequest', async (request) => {
    const { callers = [] } = request.routeOptions.config;
    if (request.is404 || callers.includes('anyone')) {
      return;
    }
    const token = getBearerToken(request);
    if (callers.includes('operator')) {
      // Comparing hashes keeps the comparison's duration independent of the secret's prefix.
      if (hashSecret(token) !== hashSecret(context.config.operatorSecret)) {
        throw new ApiError('token_invalid', 'The bearer token must be the operator secret');
      }
      return;
    }
    const device = await authenticateToken(context, token);
    if (!callers.includes(device.role)) {
      throw new ApiError('role_forbidden', `Role ${device.role} may not call this route`);
    }
    request.setDecorator('device', device);
  });
}

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/** The caller of a route that admits parent or child. */
export function getDevice(request: FastifyRequest): StoredDevice {
  return request.getDecorator<StoredDevice>('device');
}

/** Like getDevice, but throws family_required for a parent who has no family. */
export function getFamilyDevice(request: FastifyRequest): FamilyDevice {
  return requireFamily(getDevice(request));
}
