import { AcknowledgementSchema } from '@child-meal-menu/contracts/sync';
import { eraseStorage, getFamilyStorageName, getTabletStorageName } from '../storage/familyStorage';
import { requestAccessToken } from '../sync/apiClient';
import { hasErrorCode } from '../sync/errors';
import { getSecretKey, retireCredentials } from './credentials';
import {
  DEVICE_ID,
  PENDING_ERASURES,
  RETIRED_DEVICES,
  SESSION,
  type Installation,
} from './installation';

/**
 * Ends the session of deviceId, after a revocation or the loss of its secret.
 * A phone keeps its data and shows Welcome. A tablet erases its data and shows Join.
 */
export function endSession({ store }: Installation, deviceId: string | null): Promise<void> {
  return store.write((transaction) => {
    if (transaction.getValue(DEVICE_ID) !== deviceId) return;
    const session = transaction.getValue(SESSION);
    retireCredentials(transaction);
    if (session.status === 'child') {
      transaction.setRecord(PENDING_ERASURES, { id: getTabletStorageName(session.familyId) });
      transaction.setValue(SESSION, { status: 'joining', isRoleFixed: true });
    } else {
      transaction.setValue(SESSION, { status: 'signedOut', reason: 'revoked' });
    }
  });
}

/** Returns a phone to Welcome, and needs no network. Codes already emailed to it stop working. */
export function resetSession({ store }: Installation): Promise<void> {
  return store.write((transaction) => {
    retireCredentials(transaction);
    transaction.setValue(SESSION, { status: 'signedOut' });
  });
}

/** Signs a phone out and erases its kitchen, journal and photos, after familyId was deleted. */
export function endSessionAndErase({ store }: Installation, familyId: string): Promise<void> {
  return store.write((transaction) => {
    retireCredentials(transaction);
    transaction.setRecord(PENDING_ERASURES, { id: getFamilyStorageName(familyId) });
    transaction.setValue(SESSION, { status: 'signedOut', reason: 'accountDeleted' });
  });
}

/** Must run while no family's store is open. */
export async function erasePendingStorage({ services, store }: Installation): Promise<void> {
  for (const { id } of store.getRecords(PENDING_ERASURES)) {
    await eraseStorage(services, id);
    await store.write((transaction) => transaction.deleteRecord(PENDING_ERASURES, id));
  }
}

export async function revokeRetiredDevices(installation: Installation): Promise<void> {
  const { services, store } = installation;
  for (const { id } of store.getRecords(RETIRED_DEVICES)) {
    await revokeDevice(installation, id);
    await services.secureStorage.deleteSecret(getSecretKey(id));
    await store.write((transaction) => transaction.deleteRecord(RETIRED_DEVICES, id));
  }
}

async function revokeDevice({ services, http }: Installation, deviceId: string): Promise<void> {
  const deviceSecret = await services.secureStorage.readSecret(getSecretKey(deviceId));
  if (!deviceSecret) return;
  try {
    const accessToken = await requestAccessToken(http, { deviceId, deviceSecret });
    const path = `/devices/${deviceId}`;
    await http.requestJson({ method: 'DELETE', path, accessToken }, AcknowledgementSchema);
  } catch (error) {
    // role_forbidden: the credentials paired a tablet, which only the parent can revoke.
    if (!hasErrorCode(error, 'device_revoked', 'role_forbidden')) throw error;
  }
}
