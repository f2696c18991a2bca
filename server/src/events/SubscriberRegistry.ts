import { sql } from 'kysely';
import type { WebSocket } from 'ws';
import type { Database } from '../database/Database';
import { closeWithError, sendMessage } from './socketMessages';

export interface Subscriber {
  socket: WebSocket;
  deviceId: string;
  familyId: string;
}

/** The authenticated sockets of this instance. */
export class SubscriberRegistry {
  private readonly subscribersByFamilyId = new Map<string, Subscriber[]>();

  /** Keeps subscriber until its socket closes. */
  add(subscriber: Subscriber): void {
    const { familyId, socket } = subscriber;
    this.subscribersByFamilyId.set(familyId, [...this.getByFamily(familyId), subscriber]);
    socket.on('close', () => this.remove(subscriber));
  }

  getByFamily(familyId: string): Subscriber[] {
    return this.subscribersByFamilyId.get(familyId) ?? [];
  }

  getAll(): Subscriber[] {
    return [...this.subscribersByFamilyId.values()].flat();
  }

  private remove(subscriber: Subscriber): void {
    const others = this.getByFamily(subscriber.familyId).filter((other) => other !== subscriber);
    if (others.length > 0) {
      this.subscribersByFamilyId.set(subscriber.familyId, others);
    } else {
      this.subscribersByFamilyId.delete(subscriber.familyId);
    }
  }
}

export function requestSync(subscribers: Subscriber[]): void {
  subscribers.forEach(({ socket }) => sendMessage(socket, { type: 'sync' }));
}

export async function closeRevokedSockets(
  database: Database,
  subscribers: Subscriber[],
): Promise<void> {
  if (subscribers.length === 0) {
    return;
  }
  const deviceIds = subscribers.map(({ deviceId }) => deviceId);
  const activeDevices = await database
    .selectFrom('devices')
    .select('id')
    .where('id', '=', sql<string>`any(${deviceIds})`)
    .where('revoked_at', 'is', null)
    .execute();
  const activeIds = new Set(activeDevices.map(({ id }) => id));
  subscribers
    .filter(({ deviceId }) => !activeIds.has(deviceId))
    .forEach(({ socket }) => closeWithError(socket, 'device_revoked'));
}
