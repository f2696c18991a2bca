import { EntitlementSchema } from '@child-meal-menu/contracts/entitlement';
import {
  CreateFamilyRequestSchema,
  UpdateFamilyRequestSchema,
} from '@child-meal-menu/contracts/family';
import type { CreateFamilyResponse } from '@child-meal-menu/contracts/session';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { allowCallers, getBearerToken, getDevice, getFamilyDevice } from '../auth/accessControl';
import { ACKNOWLEDGEMENT } from '../http/acknowledgement';
import { parseInput } from '../http/parseInput';
import type { ServerContext } from '../ServerContext';
import { createFamily } from './createFamily';
import { deleteAccount, isFamilyDeleted } from './deleteAccount';
import { writeAsDevice } from './familyWrite';
import { updateEntitlement, updateFamily } from './updateFamily';

export function registerFamilyRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/family', allowCallers('parent'), async (request): Promise<CreateFamilyResponse> => {
    const device = getDevice(request);
    const body = parseInput(CreateFamilyRequestSchema, request.body);
    const family = await createFamily(context, device, body);
    const accessToken = await context.accessTokens.issueToken({ ...device, familyId: family.id });
    return { accessToken, family };
  });

  server.patch('/family', allowCallers('parent'), async (request) => {
    const device = getFamilyDevice(request);
    const body = parseInput(UpdateFamilyRequestSchema, request.body);
    await writeAsDevice(context, device, (write) => updateFamily(write, device.id, body));
    return ACKNOWLEDGEMENT;
  });

  /** A deletion revokes its caller, so the repeat after a lost response fails authorization. */
  async function acknowledgeRepeatedDeletion(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    const isRepeat =
      error.code === 'device_revoked' && (await isFamilyDeleted(context, getBearerToken(request)));
    if (!isRepeat) {
      throw error;
    }
    await reply.code(200).send(ACKNOWLEDGEMENT);
  }

  const deletionOptions = { ...allowCallers('parent'), errorHandler: acknowledgeRepeatedDeletion };
  server.delete('/family', deletionOptions, async (request) => {
    await deleteAccount(context, getDevice(request));
    return ACKNOWLEDGEMENT;
  });

  server.put('/entitlement', allowCallers('parent'), async (request) => {
    const device = getFamilyDevice(request);
    const entitlement = parseInput(EntitlementSchema, request.body);
    await writeAsDevice(context, device, (write) => updateEntitlement(write, entitlement));
    return ACKNOWLEDGEMENT;
  });
}
