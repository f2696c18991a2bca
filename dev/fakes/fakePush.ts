import type { Push, PushPermission } from '../../app/services/Push';
import { createListenerSet } from './listenerSet';

export interface FakePush extends Push {
  /** Changes the permission, as the system settings do. */
  setPermission(permission: PushPermission): void;
  /** Sets the user's answer to the system prompt. The default is "granted". */
  setPromptResult(permission: PushPermission): void;
  getPromptCount(): number;
  replaceToken(token: string): void;
  /** Resolves when the app has handled the push. */
  receiveMessage(): Promise<void>;
  /** Simulates a tap on an alert. */
  openAlert(): void;
}

export function createFakePush(initialToken: string): FakePush {
  const tokenListeners = createListenerSet();
  const messageListeners = createListenerSet<void, Promise<void>>();
  const openListeners = createListenerSet();
  let token = initialToken;
  let permission: PushPermission = 'undetermined';
  let promptResult: PushPermission = 'granted';
  let promptCount = 0;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        promptCount += 1;
        permission = promptResult;
      }
      return permission;
    },
    getToken: async () => token,
    addTokenListener: tokenListeners.addListener,
    addMessageListener: messageListeners.addListener,
    addOpenListener: openListeners.addListener,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
    getPromptCount: () => promptCount,
    replaceToken(nextToken) {
      token = nextToken;
      tokenListeners.notifyListeners();
    },
    async receiveMessage() {
      await Promise.all(messageListeners.notifyListeners());
    },
    openAlert: openListeners.notifyListeners,
  };
}
