import type { DeviceCredentials } from '@child-meal-menu/contracts/device';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '../storage/transaction';
import { DEVICE_ID, RETIRED_DEVICES, type Installation } from './installation';

export function getSecretKey(deviceId: string): string {
  return `device-secret-${deviceId}`;
}

/** Returns null if there is no secret, as on a new device that was restored from a system backup. */
export async function readCredentials({
  services,
  store,
}: Installation): Promise<DeviceCredentials | null> {
  const deviceId = store.getValue(DEVICE_ID);
  if (!deviceId) return null;
  const deviceSecret = await services.secureStorage.readSecret(getSecretKey(deviceId));
  return deviceSecret ? { deviceId, deviceSecret } : null;
}

/** The credentials are stored before their first use, so that a request with a lost response can be repeated. */
export async function readOrCreateCredentials(
  installation: Installation,
): Promise<DeviceCredentials> {
  const storedCredentials = await readCredentials(installation);
  if (storedCredentials) return storedCredentials;
  const deviceId = createUuid();
  // Two version 4 UUIDs hold 244 bits from the platform's secure random source.
  const deviceSecret = (createUuid() + createUuid()).replaceAll('-', '');
  await installation.services.secureStorage.writeSecret(getSecretKey(deviceId), deviceSecret);
  await installation.store.write((transaction) => transaction.setValue(DEVICE_ID, deviceId));
  return { deviceId, deviceSecret };
}

/** Stops using the current credentials, and queues their revocation. */
export function retireCredentials(transaction: Transaction): void {
  const deviceId = transaction.getValue(DEVICE_ID);
  if (deviceId) transaction.setRecord(RETIRED_DEVICES, { id: deviceId });
  transaction.setValue(DEVICE_ID, null);
}
