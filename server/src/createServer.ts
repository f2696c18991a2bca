import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { registerAccessControl } from './auth/accessControl';
import { createAccessTokens } from './auth/accessTokens';
import type { Dependencies } from './Dependencies';
import { registerDeviceRoutes } from './devices/deviceRoutes';
import { registerEventSocket } from './events/eventSocket';
import { registerFamilyRoutes } from './family/familyRoutes';
import { registerConnectionDraining } from './http/connectionDraining';
import { setDefaultHeaders } from './http/defaultHeaders';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { createLoggerOptions, logResponse } from './http/logging';
import { registerImageRoutes } from './images/imageRoutes';
import { CLEANUP_INTERVAL_MS, deleteExpiredData } from './maintenance/deleteExpiredData';
import { registerMaintenanceRoutes } from './maintenance/maintenanceRoutes';
import { scheduleJob } from './maintenance/scheduleJob';
import { registerMenuRoutes } from './menus/menuRoutes';
import { registerAppLinkRoutes } from './pages/appLinkRoutes';
import { registerPageRoutes } from './pages/pageRoutes';
import { registerPairingRoutes } from './pairing/pairingRoutes';
import { drainPushOutbox, PUSH_INTERVAL_MS } from './push/drainPushOutbox';
import type { ServerContext } from './ServerContext';
import { registerSessionRoutes } from './session/sessionRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';

const MAX_JSON_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/** Builds a server that is not yet listening. The caller migrates and closes the database. */
export async function createServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const { config, clock } = dependencies;
  const server = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    logger: createLoggerOptions(config.logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
    // Fastify's own 503 body is not an ErrorResponse, so requests are served until the port closes.
    return503OnClosing: false,
  });
  const context: ServerContext = {
    ...dependencies,
    accessTokens: await createAccessTokens(config.signingSecret, clock),
    pushJob: scheduleJob(server, 'push', PUSH_INTERVAL_MS, () =>
      drainPushOutbox(dependencies, server.log),
    ),
    cleanupJob: scheduleJob(server, 'cleanup', CLEANUP_INTERVAL_MS, () =>
      deleteExpiredData(dependencies),
    ),
  };

  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.addHook('onRequest', setDefaultHeaders);
  server.addHook('onResponse', logResponse);
  registerConnectionDraining(server);
  registerAccessControl(server, context);

  registerSessionRoutes(server, context);
  registerFamilyRoutes(server, context);
  registerPairingRoutes(server, context);
  registerDeviceRoutes(server, context);
  registerMenuRoutes(server, context);
  registerImageRoutes(server, context);
  registerSyncRoutes(server, context);
  registerEventSocket(server, context);
  registerMaintenanceRoutes(server, context);
  registerPageRoutes(server, context);
  registerAppLinkRoutes(server, context);
  return server;
}
