import { MAX_DEVICE_NAME_LENGTH } from '@child-meal-menu/contracts/device';
import type { DeviceInfo } from '../services/DeviceInfo';

/** Returns the device's name, cut to the length that the server accepts. */
export function getDeviceName(deviceInfo: DeviceInfo): string {
  return Array.from(deviceInfo.name).slice(0, MAX_DEVICE_NAME_LENGTH).join('');
}
