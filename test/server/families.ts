import type { DeviceCredentials } from '@child-meal-menu/contracts/device';
import { PairResponseSchema } from '@child-meal-menu/contracts/pairing';
import { VerifyResponseSchema } from '@child-meal-menu/contracts/session';
import { AcknowledgementSchema } from '@child-meal-menu/contracts/sync';
import { buildCredentials, buildEmail } from '../builders';
import { ChildClient } from './ChildClient';
import { ParentClient } from './ParentClient';
import { parseResponse, sendRequest, type TestResponse } from './sendRequest';

interface ServerWithInbox {
  url: string;
  mailer: { getLastMessage(recipient: string): { code: string } };
}

interface TestFamily {
  familyId: string;
  email: string;
  parent: ParentClient;
}

export interface PairedFamily extends TestFamily {
  child: ChildClient;
}

/** Returns the emailed code. */
export async function requestSignInCode(
  server: ServerWithInbox,
  credentials: DeviceCredentials,
  email = buildEmail(),
): Promise<string> {
  const body = { ...credentials, email };
  const response = await sendRequest(server, 'POST', '/session/request', { body });
  parseResponse(AcknowledgementSchema, response);
  return server.mailer.getLastMessage(email).code;
}

export function submitSignInCode(
  server: { url: string },
  credentials: DeviceCredentials,
  code: string,
): Promise<TestResponse> {
  const body = { ...credentials, deviceName: 'Phone', code };
  return sendRequest(server, 'POST', '/session/verify', { body });
}

export function submitPairCode(
  server: { url: string },
  credentials: DeviceCredentials,
  code: string,
): Promise<TestResponse> {
  const body = { ...credentials, deviceName: 'Tablet', code };
  return sendRequest(server, 'POST', '/pair', { body });
}

/** Signs in on a new phone. */
export async function signIn(server: ServerWithInbox, email = buildEmail()): Promise<ParentClient> {
  const credentials = buildCredentials();
  const code = await requestSignInCode(server, credentials, email);
  const response = await submitSignInCode(server, credentials, code);
  const { accessToken } = parseResponse(VerifyResponseSchema, response);
  return new ParentClient(server, credentials, accessToken);
}

/** Pairs a new tablet. */
export async function pairTablet(server: { url: string }, code: string): Promise<ChildClient> {
  const credentials = buildCredentials();
  const response = await submitPairCode(server, credentials, code);
  const { accessToken } = parseResponse(PairResponseSchema, response);
  return new ChildClient(server, credentials, accessToken);
}

/** A new parent, signed in on one phone, whose child is Sam. */
export async function createFamily(server: ServerWithInbox): Promise<TestFamily> {
  const email = buildEmail();
  const parent = await signIn(server, email);
  return { familyId: await parent.createFamily(), email, parent };
}

export async function createPairedFamily(server: ServerWithInbox): Promise<PairedFamily> {
  const family = await createFamily(server);
  return { ...family, child: await pairTablet(server, await family.parent.createPairCode()) };
}
