import type { Lifecycle } from '../../app/services/Lifecycle';
import { createListenerSet } from './listenerSet';

export interface FakeLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
  isSplashScreenVisible(): boolean;
}

export function createFakeLifecycle(onHideSplashScreen?: () => void): FakeLifecycle {
  const listeners = createListenerSet<boolean>();
  let isForeground = true;
  let isSplashScreenVisible = true;
  return {
    isForeground: () => isForeground,
    addForegroundListener: listeners.addListener,
    hideSplashScreen() {
      isSplashScreenVisible = false;
      onHideSplashScreen?.();
    },
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      listeners.notifyListeners(isForeground);
    },
    isSplashScreenVisible: () => isSplashScreenVisible,
  };
}
