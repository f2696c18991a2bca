import { PairCodeRequestSchema, PairRequestSchema } from '@child-meal-menu/contracts/pairing';
import type { FastifyInstance } from 'fastify';
import { allowCallers, getFamilyDevice } from '../auth/accessControl';
import { writeAsDevice } from '../family/familyWrite';
import { parseInput } from '../http/parseInput';
import { enforceIpAddressLimit } from '../rateLimits/rateLimits';
import type { ServerContext } from '../ServerContext';
import { createPairCode } from './pairCodes';
import { pairTablet } from './pairTablet';

export function registerPairingRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/pair-codes', allowCallers('parent'), (request) => {
    const device = getFamilyDevice(request);
    const { id } = parseInput(PairCodeRequestSchema, request.body);
    return writeAsDevice(context, device, (write) => createPairCode(write, device.id, id));
  });

  server.post('/pair', allowCallers('anyone'), async (request) => {
    const body = parseInput(PairRequestSchema, request.body);
    await enforceIpAddressLimit(context, request, context.config.rateLimits.attemptsPerIpAddress);
    return pairTablet(context, body);
  });
}
