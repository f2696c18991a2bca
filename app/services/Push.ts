import type { Unsubscribe } from './Unsubscribe';

export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Needs no permission, so that the tablet receives silent pushes without a prompt. */
  getToken(): Promise<string>;
  addTokenListener(listener: () => void): Unsubscribe;
  /** The system keeps a background app running until the promise of listener settles. */
  addMessageListener(listener: () => Promise<void>): Unsubscribe;
  /** listener is called when the user taps an alert while the app is running. */
  addOpenListener(listener: () => void): Unsubscribe;
}
