import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { allowCallers } from '../auth/accessControl';
import { ACKNOWLEDGEMENT } from '../http/acknowledgement';
import type { ServerContext } from '../ServerContext';

export function registerMaintenanceRoutes(server: FastifyInstance, context: ServerContext): void {
  server.get('/health', allowCallers('anyone'), async () => {
    await sql`select 1`.execute(context.database);
    return { status: 'ok' };
  });

  server.post('/push', allowCallers('operator'), async () => {
    await context.pushJob.run();
    return ACKNOWLEDGEMENT;
  });

  server.post('/cleanup', allowCallers('operator'), async () => {
    await context.cleanupJob.run();
    return ACKNOWLEDGEMENT;
  });
}
