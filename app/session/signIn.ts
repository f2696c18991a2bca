import type { CreateFamilyRequest } from '@child-meal-menu/contracts/family';
import {
  CreateFamilyResponseSchema,
  VerifyResponseSchema,
  type SignInRequest,
  type VerifyRequest,
} from '@child-meal-menu/contracts/session';
import { AcknowledgementSchema } from '@child-meal-menu/contracts/sync';
import { v4 as createUuid } from 'uuid';
import { createApiClient } from '../sync/apiClient';
import { hasErrorCode } from '../sync/errors';
import { readOrCreateCredentials, retireCredentials } from './credentials';
import { getDeviceName } from './deviceName';
import { endSession } from './endSession';
import { advanceSession, SESSION, type Installation, type Session } from './installation';

/** Asks the server to email a sign-in link and code. Calling it again sends another email. */
export async function requestSignIn(installation: Installation, email: string): Promise<void> {
  const session = installation.store.getValue(SESSION);
  const body: SignInRequest = { ...(await readOrCreateCredentials(installation)), email };
  await installation.http.requestJson(
    { method: 'POST', path: '/session/request', body },
    AcknowledgementSchema,
  );
  await installation.store.write((transaction) =>
    advanceSession(transaction, session, { status: 'awaitingCode', email }),
  );
}

/** restarted: the server had revoked this device's credentials, so a new email was sent. */
export async function verifySignIn(
  installation: Installation,
  code: string,
): Promise<'signedIn' | 'restarted'> {
  try {
    await redeemSignInCode(installation, code);
    return 'signedIn';
  } catch (error) {
    const session = installation.store.getValue(SESSION);
    if (!hasErrorCode(error, 'device_revoked') || session.status !== 'awaitingCode') throw error;
    // A code is bound to the credentials that requested it.
    await installation.store.write(retireCredentials);
    await requestSignIn(installation, session.email);
    return 'restarted';
  }
}

async function redeemSignInCode(installation: Installation, code: string): Promise<void> {
  const session = installation.store.getValue(SESSION);
  const body: VerifyRequest = {
    ...(await readOrCreateCredentials(installation)),
    deviceName: getDeviceName(installation.services.deviceInfo),
    code,
  };
  const { email, family } = await installation.http.requestJson(
    { method: 'POST', path: '/session/verify', body },
    VerifyResponseSchema,
  );
  const nextSession: Session = family
    ? { status: 'parent', email, family, isNewFamily: false }
    : { status: 'awaitingFamily', email };
  await installation.store.write((transaction) =>
    advanceSession(transaction, session, nextSession),
  );
}

export async function createFamily(
  installation: Installation,
  childNickname: string,
): Promise<void> {
  const session = installation.store.getValue(SESSION);
  if (session.status !== 'awaitingFamily') {
    throw new Error(`session.status must be awaitingFamily, found ${session.status}`);
  }
  const credentials = await readOrCreateCredentials(installation);
  const api = createApiClient(installation.services, credentials, () =>
    endSession(installation, credentials.deviceId),
  );
  const body: CreateFamilyRequest = { id: createUuid(), childNickname };
  const { family } = await api.requestJson(
    { method: 'POST', path: '/family', body },
    CreateFamilyResponseSchema,
  );
  const nextSession: Session = {
    status: 'parent',
    email: session.email,
    family,
    isNewFamily: true,
  };
  await installation.store.write((transaction) =>
    advanceSession(transaction, session, nextSession),
  );
}
