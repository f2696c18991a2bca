import type { DeviceName } from '../devProtocol';

/** Returns the push token of a device in this browser. It changes when the devices are erased. */
export function getPushToken(deviceName: DeviceName): string {
  const key = `${deviceName}/pushToken`;
  const token = localStorage.getItem(key) ?? `${deviceName}-${crypto.randomUUID()}`;
  localStorage.setItem(key, token);
  return token;
}
