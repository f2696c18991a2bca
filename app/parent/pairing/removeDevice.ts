import type { ParentClient } from '../parentClient';
import { DEVICES } from '../settings/family';

/** Revokes the tablet or another phone. It is never queued: the parent must know that it worked. */
export async function removeDevice({ api, store }: ParentClient, deviceId: string): Promise<void> {
  await api.requestAcknowledgement({ method: 'DELETE', path: `/devices/${deviceId}` });
  await store.write((transaction) => {
    const remainingDevices = transaction.getValue(DEVICES).filter(({ id }) => id !== deviceId);
    transaction.setValue(DEVICES, remainingDevices);
  });
}
