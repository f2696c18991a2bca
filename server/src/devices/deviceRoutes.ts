import { PushTokenRequestSchema } from '@child-meal-menu/contracts/device';
import type { FastifyInstance } from 'fastify';
import { allowCallers, getDevice, getFamilyDevice } from '../auth/accessControl';
import { writeAsDevice } from '../family/familyWrite';
import { ACKNOWLEDGEMENT } from '../http/acknowledgement';
import { parseInput, parsePathId } from '../http/parseInput';
import type { ServerContext } from '../ServerContext';
import { revokeDevice, revokeDeviceWithoutFamily } from './revokeDevice';
import { savePushToken } from './savePushToken';

export function registerDeviceRoutes(server: FastifyInstance, context: ServerContext): void {
  server.delete('/devices/:id', allowCallers('parent'), async (request) => {
    const caller = getDevice(request);
    const deviceId = parsePathId(request);
    if (caller.familyId === null && deviceId === caller.id) {
      await revokeDeviceWithoutFamily(context, deviceId);
    } else {
      const device = getFamilyDevice(request);
      await writeAsDevice(context, device, (write) => revokeDevice(write, deviceId));
    }
    return ACKNOWLEDGEMENT;
  });

  server.put('/push-token', allowCallers('parent', 'child'), async (request) => {
    const { token } = parseInput(PushTokenRequestSchema, request.body);
    await savePushToken(context.database, getDevice(request).id, token);
    return ACKNOWLEDGEMENT;
  });
}
