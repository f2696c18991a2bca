import type { Family } from '@child-meal-menu/contracts/family';
import type { Services } from '../services/Services';
import type { Table, Value } from '../storage/definitions';
import { openStore, type Store } from '../storage/store';
import type { Transaction } from '../storage/transaction';
import { createHttpClient, type HttpClient } from '../sync/httpClient';

/** revoked: the phone was removed or the account was deleted. The server does not say which. */
export type SignOutReason = 'revoked' | 'accountDeleted';

export type OnboardingSession =
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'awaitingCode'; email: string }
  | { status: 'awaitingFamily'; email: string };
export type ParentSession = {
  status: 'parent';
  email: string;
  family: Family;
  isNewFamily: boolean;
};
/** isRoleFixed is true once this device has been paired: it can then only be a child's tablet. */
export type JoiningSession = { status: 'joining'; isRoleFixed: boolean };
export type ChildSession = { status: 'child'; familyId: string };
export type Session = OnboardingSession | ParentSession | JoiningSession | ChildSession;

export const SESSION: Value<Session> = { id: 'session', defaultContent: { status: 'signedOut' } };

/** The id of this device on the server. Its secret is in secure storage. */
export const DEVICE_ID: Value<string | null> = { id: 'deviceId', defaultContent: null };

/** Earlier device ids whose secrets still have to be revoked on the server and deleted. */
export const RETIRED_DEVICES: Table<{ id: string }> = { id: 'retiredDevices' };

/** Storage names that still have to be erased. Recorded first, so that a crash cannot skip it. */
export const PENDING_ERASURES: Table<{ id: string }> = { id: 'pendingErasures' };

/** This copy of the app, with the state that belongs to no family. */
export interface Installation {
  services: Services;
  store: Store;
  http: HttpClient;
}

export async function openInstallation(services: Services): Promise<Installation> {
  const store = await openStore(services.databases, 'installation', [
    RETIRED_DEVICES,
    PENDING_ERASURES,
  ]);
  return { services, store, http: createHttpClient(services) };
}

/**
 * Stores the session that a response grants. Does nothing if the user has left requestSession,
 * the session in which the request was sent, while waiting for that response.
 */
export function advanceSession(
  transaction: Transaction,
  requestSession: Session,
  nextSession: Session,
): void {
  if (transaction.getValue(SESSION) === requestSession) transaction.setValue(SESSION, nextSession);
}
