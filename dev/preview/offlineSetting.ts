import type { DeviceName } from '../devProtocol';

/** store is the fake store behind the phone's billing. */
type OfflineTarget = DeviceName | 'store';

/** The setting is in sessionStorage, so that target stays offline through a restart. */
export function readOfflineSetting(target: OfflineTarget): boolean {
  return sessionStorage.getItem(`${target}/isOffline`) === 'true';
}

export function writeOfflineSetting(target: OfflineTarget, isOffline: boolean): void {
  sessionStorage.setItem(`${target}/isOffline`, String(isOffline));
}
