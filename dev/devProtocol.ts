export const DEFAULT_DEV_PORT = 5210;

/** The WebSocket on which the dev server publishes DevState and receives DevCommand. */
export const DEV_SOCKET_PATH = '/dev/socket';
export const PREVIEW_BASE_PATH = '/preview/';

/** The demo family signs in by itself, so the inbox leaves out emails to this domain. */
export const DEMO_EMAIL_DOMAIN = 'demo.example.com';

export type DeviceName = 'phone' | 'tablet';

export interface DevEmail {
  recipient: string;
  signInUrl: string;
  signInCode: string;
}

export interface DevPush {
  token: string;
  /** null for a silent push. */
  alertText: string | null;
}

/** The state of the server's fakes. emails and pushes are oldest first. */
export interface DevState {
  clockOffsetMs: number;
  emails: DevEmail[];
  pushes: DevPush[];
}

export interface DevCommand {
  type: 'advanceClock';
  durationMs: number;
}

export function getDevicePath(deviceName: DeviceName): string {
  return `${PREVIEW_BASE_PATH}device.html?name=${deviceName}`;
}
