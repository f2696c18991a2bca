import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { ApiClient } from './apiClient';
import { getRetryDelayMs } from './backoff';
import { openConnection } from './connection';

const POLL_INTERVAL_MS = 30_000;

/** Calls sync at once, on each socket message, before each reconnection and every 30 seconds. */
export function watchServer(
  services: Services,
  api: ApiClient,
  sync: () => Promise<void>,
): Unsubscribe {
  const { clock } = services;
  let isStopped = false;
  let failureCount = 0;
  let cancelConnection: Unsubscribe | null = null;
  let cancelPoll = clock.setTimeout(pollServer, POLL_INTERVAL_MS);

  function pollServer(): void {
    cancelPoll = clock.setTimeout(pollServer, POLL_INTERVAL_MS);
    void sync();
  }

  function scheduleReconnection(): void {
    if (isStopped) return;
    failureCount += 1;
    cancelConnection = clock.setTimeout(startConnection, getRetryDelayMs(failureCount));
  }

  function handleSyncMessage(): void {
    failureCount = 0;
    void sync();
  }

  async function syncAndOpenConnection(): Promise<void> {
    // The sync renews an expired token and detects a revoked device; the socket reports neither.
    await sync();
    const accessToken = await api.getAccessToken();
    if (isStopped) return;
    cancelConnection = openConnection(services, accessToken, {
      onSyncMessage: handleSyncMessage,
      onLost: scheduleReconnection,
    });
  }

  function startConnection(): void {
    syncAndOpenConnection().catch(scheduleReconnection);
  }

  startConnection();
  return () => {
    isStopped = true;
    cancelPoll();
    cancelConnection?.();
  };
}
