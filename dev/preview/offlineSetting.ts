import type { DeviceName } from '../devProtocol';

/** The setting is in sessionStorage, so that a device stays offline through a restart. */
export function readOfflineSetting(deviceName: DeviceName): boolean {
  return sessionStorage.getItem(`${deviceName}/isOffline`) === 'true';
}

export function writeOfflineSetting(deviceName: DeviceName, isOffline: boolean): void {
  sessionStorage.setItem(`${deviceName}/isOffline`, String(isOffline));
}
