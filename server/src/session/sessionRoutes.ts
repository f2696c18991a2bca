import { DeviceCredentialsSchema } from '@child-meal-menu/contracts/device';
import {
  SignInRequestSchema,
  VerifyRequestSchema,
  type AccessTokenResponse,
} from '@child-meal-menu/contracts/session';
import type { FastifyInstance } from 'fastify';
import { allowCallers } from '../auth/accessControl';
import { createRevokedError, findDeviceByCredentials } from '../auth/authenticate';
import { ACKNOWLEDGEMENT } from '../http/acknowledgement';
import { ApiError } from '../http/ApiError';
import { parseInput } from '../http/parseInput';
import { enforceEmailLimit, enforceIpAddressLimit } from '../rateLimits/rateLimits';
import type { ServerContext } from '../ServerContext';
import { createSignInCode } from './signInCodes';
import { createSignInEmail } from './signInEmail';
import { verifySignIn } from './verifySignIn';

export function registerSessionRoutes(server: FastifyInstance, context: ServerContext): void {
  const { config, database, mailer, accessTokens } = context;

  server.post('/session/request', allowCallers('anyone'), async (request) => {
    const body = parseInput(SignInRequestSchema, request.body);
    await enforceIpAddressLimit(context, request, config.rateLimits.attemptsPerIpAddress);
    await enforceEmailLimit(context, body.email);
    const code = await createSignInCode(context, body);
    try {
      await mailer.sendMail(createSignInEmail(config.publicUrl, body.email, code));
    } catch (error) {
      request.log.error({ err: error }, 'Sending the sign-in email failed');
      throw new ApiError('service_unavailable', 'The mail server did not accept the message');
    }
    return ACKNOWLEDGEMENT;
  });

  server.post('/session/verify', allowCallers('anyone'), async (request) => {
    const body = parseInput(VerifyRequestSchema, request.body);
    await enforceIpAddressLimit(context, request, config.rateLimits.attemptsPerIpAddress);
    return verifySignIn(context, body);
  });

  server.post('/session/refresh', allowCallers('anyone'), async (request) => {
    const credentials = parseInput(DeviceCredentialsSchema, request.body);
    await enforceIpAddressLimit(context, request, config.rateLimits.refreshesPerIpAddress);
    const device = await findDeviceByCredentials(database, credentials);
    if (!device) {
      throw createRevokedError();
    }
    return { accessToken: await accessTokens.issueToken(device) } satisfies AccessTokenResponse;
  });
}
