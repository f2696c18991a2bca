import type { Links } from '../../app/services/Links';
import { createListenerSet } from './listenerSet';

export interface FakeLinks extends Links {
  /** The URLs that the app opened. The system settings are recorded as "app-settings:". */
  openedUrls: string[];
  setInitialUrl(url: string | null): void;
  /** Opens url in the running app. */
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const listeners = createListenerSet<string>();
  const openedUrls: string[] = [];
  let initialUrl: string | null = null;
  return {
    openedUrls,
    getInitialUrl: async () => initialUrl,
    addUrlListener: listeners.addListener,
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSystemSettings() {
      openedUrls.push('app-settings:');
    },
    setInitialUrl(url) {
      initialUrl = url;
    },
    receiveUrl: listeners.notifyListeners,
  };
}
