export interface DeviceInfo {
  /** The model, such as "iPad" or "Pixel 9". The parent sees it in Settings. */
  name: string;
  platform: 'ios' | 'android';
  appVersion: string;
}
