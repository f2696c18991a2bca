import {
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setAutoInitEnabled,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import type { Push } from '../services/Push';
import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';

/**
 * A push can launch the app with no screen, and so with no message listener. loadRuntime opens the
 * stored session, which adds one. Firebase requires its background handler at start-up, so call
 * this from the entry point.
 */
export function createPush(loadRuntime: () => Promise<void>): Push {
  const messaging = getMessaging();
  const messageListeners = new Set<() => Promise<void>>();

  async function notifyMessageListeners(): Promise<void> {
    await Promise.all([...messageListeners].map((listener) => listener()));
  }

  onMessage(messaging, notifyMessageListeners);
  setBackgroundMessageHandler(messaging, () => loadRuntime().then(notifyMessageListeners));

  return {
    getPermission: getNotificationPermission,
    requestPermission: requestNotificationPermission,
    async getToken() {
      // firebase.json turns this off, so that a device registers only after sign-in or pairing.
      await setAutoInitEnabled(messaging, true);
      return getToken(messaging);
    },
    addTokenListener: (listener) => onTokenRefresh(messaging, listener),
    addMessageListener(listener) {
      messageListeners.add(listener);
      return () => void messageListeners.delete(listener);
    },
    addOpenListener: (listener) => onNotificationOpenedApp(messaging, listener),
  };
}
