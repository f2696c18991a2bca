import type { Unsubscribe } from './Unsubscribe';

export interface Links {
  /** Returns the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** listener receives each URL that opens the app while it is running. */
  addUrlListener(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
