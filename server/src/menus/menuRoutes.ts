import { ChoiceSchema, findSelectionError } from '@child-meal-menu/contracts/choice';
import {
  CancelMenuRequestSchema,
  SendMenuRequestSchema,
  type SendMenuRequest,
} from '@child-meal-menu/contracts/sentMenu';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { allowCallers, getFamilyDevice } from '../auth/accessControl';
import { writeAsDevice } from '../family/familyWrite';
import { ACKNOWLEDGEMENT } from '../http/acknowledgement';
import { createFieldError } from '../http/ApiError';
import { parseInput, parsePathId } from '../http/parseInput';
import type { ServerContext } from '../ServerContext';
import { cancelMenu } from './cancelMenu';
import { openMenu } from './openMenu';
import { sendMenu } from './sendMenu';
import { submitChoice } from './submitChoice';

export function registerMenuRoutes(server: FastifyInstance, context: ServerContext): void {
  server.put('/menus/:id', allowCallers('parent'), async (request) => {
    const device = getFamilyDevice(request);
    const body = parseSendMenuRequest(request);
    const pushCount = await writeAsDevice(context, device, (write) =>
      sendMenu(write, device.id, body),
    );
    if (pushCount > 0) {
      context.pushJob.runInBackground();
    }
    return ACKNOWLEDGEMENT;
  });

  server.post('/menus/:id/cancel', allowCallers('parent'), async (request) => {
    const device = getFamilyDevice(request);
    const menuId = parsePathId(request);
    const body = parseInput(CancelMenuRequestSchema, request.body);
    await writeAsDevice(context, device, (write) => cancelMenu(write, device.id, menuId, body));
    return ACKNOWLEDGEMENT;
  });

  server.post('/menus/:id/open', allowCallers('child'), async (request) => {
    const device = getFamilyDevice(request);
    const menuId = parsePathId(request);
    await writeAsDevice(context, device, (write) => openMenu(write, menuId));
    return ACKNOWLEDGEMENT;
  });

  server.put('/menus/:id/choice', allowCallers('child'), async (request) => {
    const device = getFamilyDevice(request);
    const menuId = parsePathId(request);
    const choice = parseInput(ChoiceSchema, request.body);
    const pushCount = await writeAsDevice(context, device, (write) =>
      submitChoice(write, menuId, choice),
    );
    if (pushCount > 0) {
      context.pushJob.runInBackground();
    }
    return ACKNOWLEDGEMENT;
  });
}

function parseSendMenuRequest(request: FastifyRequest): SendMenuRequest {
  const menuId = parsePathId(request);
  const body = parseInput(SendMenuRequestSchema, request.body);
  if (body.menu.id !== menuId) {
    throw createFieldError('menu.id', `expected ${menuId} from the path, received ${body.menu.id}`);
  }
  const selectionError = findSelectionError(body.menu, body.menu.initialSelections);
  if (selectionError) {
    throw createFieldError('menu.initialSelections', selectionError);
  }
  return body;
}
