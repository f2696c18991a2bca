import type { DeviceName } from '../../devProtocol';

export const DEVICE_NAMES: DeviceName[] = ['phone', 'tablet'];

/** Sizes are in CSS pixels, which the app sees as points. */
export const DEVICES = {
  phone: { label: 'Parent’s phone', width: 390, height: 844, bezelWidth: 13 },
  tablet: { label: 'Child’s tablet', width: 1180, height: 820, bezelWidth: 30 },
};

/** Returns the window of the iframe that DeviceFrame rendered for deviceName. */
export function getDeviceWindow(deviceName: DeviceName): Partial<Window> {
  const iframe = document.querySelector<HTMLIFrameElement>(`iframe[name="${deviceName}"]`);
  return iframe?.contentWindow ?? {};
}

export function restartDevice(deviceName: DeviceName): void {
  getDeviceWindow(deviceName).location?.reload();
}
