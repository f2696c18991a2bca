import { AcknowledgementSchema } from '@child-meal-menu/contracts/sync';
import { parseResponse, sendRequest } from './sendRequest';
import type { TestServer } from './startTestServer';

/** Resolves when every push that is due has been attempted. */
export function drainPushes(server: TestServer): Promise<void> {
  return callOperatorRoute(server, '/push');
}

export function runCleanup(server: TestServer): Promise<void> {
  return callOperatorRoute(server, '/cleanup');
}

async function callOperatorRoute(server: TestServer, path: string): Promise<void> {
  const accessToken = server.config.operatorSecret;
  parseResponse(AcknowledgementSchema, await sendRequest(server, 'POST', path, { accessToken }));
}
